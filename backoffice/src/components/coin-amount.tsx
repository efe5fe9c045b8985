import { formatInteger } from '@second-steep/domain/money'

import { BrandMark } from './brand-mark'

/** For a `bg-matcha` surface. */
export function CoinAmount({ coins }: { coins: number }) {
  return (
    <div className="flex flex-1 items-center gap-3">
      <BrandMark size={40} />
      <p className="text-[40px] font-bold leading-none">
        {formatInteger(coins)}{' '}
        <span className="text-base font-normal text-on-matcha-muted">
          coins
        </span>
      </p>
    </div>
  )
}
