function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase()
}

export function Avatar({ name }: { name: string }) {
  return (
    <span
      aria-hidden
      className="grid size-10 shrink-0 place-items-center rounded-full bg-accent-tint text-sm font-bold text-accent-ink"
    >
      {getInitials(name)}
    </span>
  )
}
