import type { IconType } from 'react-icons'
import { IoChevronDown } from 'react-icons/io5'

interface PillSelectProps {
  label: string
  icon: IconType
  options: { value: string; label: string }[]
  value: string
  onChange: (value: string) => void
}

export function PillSelect({
  label,
  icon: Icon,
  options,
  value,
  onChange,
}: PillSelectProps) {
  return (
    <div className="relative flex items-center">
      <Icon
        aria-hidden
        size={18}
        className="pointer-events-none absolute left-3.5 text-accent-ink"
      />
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="h-11 max-w-60 cursor-pointer appearance-none truncate rounded-full bg-card px-10 text-sm font-semibold"
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <IoChevronDown
        aria-hidden
        className="pointer-events-none absolute right-4"
      />
    </div>
  )
}
