interface SwitchProps {
  label: string
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean
  checked: boolean
  disabled?: boolean
  onChange: (checked: boolean) => void
}

export function Switch({
  label,
  isLabelHidden,
  checked,
  disabled,
  onChange,
}: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onClick={() => onChange(!checked)}
      className="pressable group inline-flex min-h-11 shrink-0 items-center gap-3 rounded-full text-sm font-semibold"
    >
      {!isLabelHidden && label}
      <span className="flex h-7 w-12 rounded-full bg-outline p-1 transition-colors group-aria-checked:bg-success">
        <span className="size-5 rounded-full bg-card transition-transform group-aria-checked:translate-x-5" />
      </span>
    </button>
  )
}
