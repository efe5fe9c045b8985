import type { MenuItem } from '@second-steep/domain/contracts/menu'
import { cx } from 'class-variance-authority'
import { IoCafeOutline } from 'react-icons/io5'

const STRIP_PICTURE_COUNT = 4

export function ItemPicture({
  item,
  isGreyed,
}: {
  item: MenuItem
  isGreyed?: boolean
}) {
  if (!item.thumbnailUrl) {
    return (
      <span className="grid size-14 shrink-0 place-items-center rounded-input bg-fill text-muted">
        <IoCafeOutline aria-hidden size={24} />
      </span>
    )
  }
  return (
    <img
      src={item.thumbnailUrl}
      alt=""
      loading="lazy"
      style={{ backgroundColor: item.imageColor ?? undefined }}
      className={cx(
        'size-14 shrink-0 rounded-input',
        isGreyed && 'opacity-60 grayscale',
      )}
    />
  )
}

export function ItemPictureStrip({ items }: { items: MenuItem[] }) {
  return (
    <div className="flex shrink-0 gap-1.5">
      {items.slice(0, STRIP_PICTURE_COUNT).map((item) => (
        <ItemPicture key={item.id} item={item} />
      ))}
    </div>
  )
}
