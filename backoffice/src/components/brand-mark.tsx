import { BRAND_MARK } from '@second-steep/domain/brand-mark'

export function BrandMark({ size }: { size: number }) {
  return (
    <svg
      aria-hidden
      className="shrink-0"
      viewBox={BRAND_MARK.viewBox}
      width={size}
      height={size}
    >
      {BRAND_MARK.circles.map((circle) => (
        <circle key={circle.r} {...circle} />
      ))}
      {BRAND_MARK.paths.map((path) => (
        <path key={path.d} {...path} />
      ))}
    </svg>
  )
}
