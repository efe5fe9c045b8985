import { DateInput } from '../../components/date-input'
import { Pills } from '../../components/pills'
import { listPresetPeriods, type Period } from './periods'

interface PeriodPickerProps {
  today: string
  period: Period
  onChange: (period: Period) => void
}

export function PeriodPicker({ today, period, onChange }: PeriodPickerProps) {
  const presets = listPresetPeriods(today)
  const activePreset = presets.find(
    ({ from, to }) => from === period.from && to === period.to,
  )

  function selectPreset(presetLabel: string) {
    const preset = presets.find(({ label }) => label === presetLabel)
    if (preset) onChange({ from: preset.from, to: preset.to })
  }

  return (
    <div className="flex flex-wrap justify-between gap-3">
      <Pills
        label="Period"
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={activePreset?.label ?? null}
        onChange={selectPreset}
      />
      <div className="flex flex-wrap gap-2">
        <DateInput
          label="From"
          value={period.from}
          onChange={(from) => onChange({ ...period, from })}
        />
        <DateInput
          label="To"
          value={period.to}
          onChange={(to) => onChange({ ...period, to })}
        />
      </div>
    </div>
  )
}
