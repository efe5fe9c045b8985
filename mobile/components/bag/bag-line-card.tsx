import { formatCents, formatInteger } from '@second-steep/domain/money'
import { cx } from 'class-variance-authority'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LineChoices } from '@/components/order/line-choices'
import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { ItemPicture } from '@/components/ui/item-picture'
import { Notice } from '@/components/ui/notice'
import { QuantityStepper } from '@/components/ui/quantity-stepper'
import { Tag } from '@/components/ui/tag'
import { TextButton } from '@/components/ui/text-button'
import { useIsCompact } from '@/hooks/use-is-compact'

import type { BagLineProps } from './bag-line-props'
import { LineProblemNotice } from './line-problem-notice'
import { LineRewardActions } from './line-reward-actions'

function RewardMark({ reward }: Pick<BagLineProps, 'reward'>) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-1.5">
      {reward && (
        <>
          <CoinGlyph size={16} />
          <AppText size="secondary" tone="muted">
            {formatInteger(reward.costCoins)}
          </AppText>
        </>
      )}
      <Tag variant="success" label={t('reward')} />
    </View>
  )
}

function LineControls({ line, reward, actions }: BagLineProps) {
  const { t } = useTranslation('bag')
  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-between pt-1">
      <TextButton
        label={t('line.edit')}
        size="secondary"
        onPress={() => actions.editLine(line)}
      />
      {line.isReward ? (
        <RewardMark reward={reward} />
      ) : (
        <QuantityStepper
          name={line.name}
          qty={line.qty}
          onChange={(qty) => actions.setQuantity(line.id, qty)}
          onRemove={() => actions.removeLine(line.id)}
        />
      )}
    </View>
  )
}

export function BagLineCard(props: BagLineProps) {
  const { line, problem, previousUnitCents } = props
  const { t } = useTranslation('bag')
  const isCompact = useIsCompact()
  return (
    <View
      role="group"
      aria-label={line.name}
      className="gap-2 rounded-card bg-card p-2"
    >
      <View className="flex-row gap-3">
        <ItemPicture
          url={line.thumbnailUrl}
          isGreyed={problem !== null}
          className={cx(
            'rounded-field',
            isCompact ? 'h-16 w-16' : 'h-[92px] w-[92px]',
          )}
        />
        <View className="flex-1 gap-0.5 pr-1">
          <View className="flex-row items-start gap-3">
            <AppText size="row" weight="semibold" className="flex-1">
              {line.name}
            </AppText>
            <AppText size="row" weight="bold">
              {formatCents(line.isReward ? 0 : line.unitCents * line.qty)}
            </AppText>
          </View>
          <LineChoices line={line} />
          {!problem && <LineControls {...props} />}
        </View>
      </View>
      {previousUnitCents !== null && (
        <Notice
          title={t('line.priceChanged', {
            previous: formatCents(previousUnitCents),
            current: formatCents(line.unitCents),
          })}
        />
      )}
      {problem ? (
        <LineProblemNotice {...props} problem={problem} />
      ) : (
        <LineRewardActions {...props} />
      )}
    </View>
  )
}
