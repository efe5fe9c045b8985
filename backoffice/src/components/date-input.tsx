import { cx } from 'class-variance-authority'

interface DateInputProps {
  label: string
  /** YYYY-MM-DD, or the empty string. */
  value: string
  onChange: (value: string) => void
}

export function DateInput({ label, value, onChange }: DateInputProps) {
  return (
    <label className="flex h-11 shrink-0 items-center gap-2 rounded-full bg-card px-4 text-sm outline-2 outline-accent-ink focus-within:outline">
      <span className="text-muted">{label}</span>
      <input
        type="date"
        max="2999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={cx(
          'h-full min-w-24 bg-transparent focus-visible:outline-none',
          value ? 'font-semibold' : 'text-muted',
        )}
      />
    </label>
  )
}
