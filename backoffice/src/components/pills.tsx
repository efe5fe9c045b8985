interface PillsProps<Value extends string> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value | null
  onChange: (value: Value) => void
}

/** A single choice among views or filters, placed on the page background. */
export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value>) {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className="pressable h-11 max-w-full truncate rounded-full bg-card px-4 text-sm font-semibold aria-pressed:bg-accent aria-pressed:text-on-accent"
        >
          {option.label}
        </button>
      ))}
    </div>
  )
}
