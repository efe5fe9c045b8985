import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { MODE_ICONS } from '@/constants/mode-icons'
import type { BagReview } from '@/hooks/bag/use-bag-review'
import { describeFulfilment, joinDetails } from '@/lib/text/describe-order'

interface Props {
  review: BagReview
  onPress(): void
}

export function FulfilmentButton({ review, onPress }: Props) {
  const { t } = useTranslation(['location', 'common'])
  const summary = joinDetails([
    review.location?.name,
    describeFulfilment(review),
  ])
  return (
    <Tappable
      role="button"
      aria-label={t('changeLabel', { summary })}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 rounded-field border border-line px-3 py-1"
    >
      <Icon name={MODE_ICONS[review.mode]} />
      <AppText weight="semibold" className="flex-1">
        {summary}
      </AppText>
      <AppText size="secondary" weight="semibold" tone="accent-ink">
        {t('common:change')}
      </AppText>
    </Tappable>
  )
}
