import { cx } from 'class-variance-authority'

const LIST_ROW_COUNT = 6

/** A card-shaped placeholder; `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  return (
    <div
      className={cx(
        'flex flex-col gap-3 rounded-card bg-card p-5 *:animate-pulse *:bg-fill',
        className,
      )}
    >
      <div className="h-5 w-2/5 max-w-56 rounded-full" />
      <div className="h-3.5 w-1/4 max-w-36 rounded-full" />
      <div className="mt-1 flex-1 rounded-input" />
    </div>
  )
}

export function ListSkeleton() {
  return (
    <div className="divide-y divide-line rounded-card bg-card">
      {Array.from({ length: LIST_ROW_COUNT }, (_, rowIndex) => (
        <div
          key={rowIndex}
          className="flex h-16 animate-pulse items-center gap-4 px-5"
        >
          <div className="size-9 rounded-input bg-fill" />
          <div className="h-3.5 w-1/3 rounded-full bg-fill" />
          <div className="ml-auto h-3.5 w-20 rounded-full bg-fill" />
        </div>
      ))}
    </div>
  )
}
