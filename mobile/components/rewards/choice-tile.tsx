import { formatCents } from '@second-steep/domain/money'
import type { RewardChoice } from '@second-steep/domain/reward-choices'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText } from '@/components/menu/highlighted-text'
import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { Tag } from '@/components/ui/tag'
import { Tappable } from '@/components/ui/tappable'
import { TextButton } from '@/components/ui/text-button'
import { joinDetails } from '@/lib/text/describe-order'

/** "Oat milk +$0.70 · House matcha" */
function describeOptions({ options }: RewardChoice): string {
  return joinDetails(
    options.map(({ name, priceDeltaCents }) =>
      priceDeltaCents > 0 ? `${name} +${formatCents(priceDeltaCents)}` : name,
    ),
  )
}

function PriceLabel({ priceCents }: { priceCents: number }) {
  const { t } = useTranslation('rewards')
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-card px-2.5 py-1">
      <AppText size="caption" weight="bold" tone="success">
        {t('chooser.free')}
      </AppText>
      <AppText size="caption" tone="muted" className="line-through">
        {formatCents(priceCents)}
      </AppText>
    </View>
  )
}

export type ChoiceAction = 'choose' | 'customise'

interface Props {
  choice: RewardChoice
  query: string
  onSelect(choice: RewardChoice, action: ChoiceAction): void
}

export const ChoiceTile = memo(function ChoiceTile({
  choice,
  query,
  onSelect,
}: Props) {
  const { t } = useTranslation(['rewards', 'common'])
  const { entry, status } = choice
  const isSoldOut = status === 'soldOut'
  const detail =
    status === 'needsOptions'
      ? t('chooser.needsOptions')
      : describeOptions(choice)
  const priceDescription = isSoldOut
    ? t('common:soldOut')
    : `${t('chooser.free')}, ${t('chooser.usually', { price: formatCents(entry.priceCents) })}`

  return (
    <View className="grow px-1.5">
      <Tappable
        role="button"
        aria-label={joinDetails([entry.name, priceDescription, detail])}
        disabled={isSoldOut}
        className="grow"
        onPress={() =>
          onSelect(choice, status === 'ready' ? 'choose' : 'customise')
        }
      >
        <View className="mb-2">
          <ItemPicture
            url={entry.thumbnailUrl}
            placeholderColor={entry.imageColor}
            isGreyed={isSoldOut}
            className="aspect-square w-full rounded-card"
          />
          <View className="absolute bottom-2 left-2">
            {isSoldOut ? (
              <Tag label={t('common:soldOut')} />
            ) : (
              <PriceLabel priceCents={entry.priceCents} />
            )}
          </View>
        </View>
        <HighlightedText
          text={entry.name}
          query={query}
          weight="semibold"
          tone={isSoldOut ? 'muted' : 'ink'}
        />
        {/* Options are never truncated, because they can carry a price. */}
        <AppText
          size="caption"
          tone="muted"
          numberOfLines={detail ? undefined : 1}
        >
          {detail || entry.description}
        </AppText>
      </Tappable>
      {isSoldOut ? (
        <View className="h-4" />
      ) : (
        <TextButton
          label={t('chooser.customise')}
          aria-label={t('chooser.customiseItem', { name: entry.name })}
          size="secondary"
          onPress={() => onSelect(choice, 'customise')}
          className="-mt-2 self-start"
        />
      )}
    </View>
  )
})
