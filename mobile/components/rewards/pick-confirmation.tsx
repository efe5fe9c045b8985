import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LineChoices } from '@/components/order/line-choices'
import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'
import type { RewardPick } from '@/hooks/rewards/use-reward-pick'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { PickPicture } from './pick-picture'

const CONTENT_STYLE = { flexGrow: 1 }

interface Props {
  pick: RewardPick
  onCustomise(): void
  onUndo(): void
  onViewBag(): void
}

function PickSummary({
  pick: { choice, line },
  onCustomise,
}: Pick<Props, 'pick' | 'onCustomise'>) {
  const { t } = useTranslation('rewards')
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <AppText size="input" weight="bold" className="flex-1">
          {line.name}
        </AppText>
        <AppText size="secondary" tone="muted" className="line-through">
          {formatCents(choice.entry.priceCents)}
        </AppText>
        <AppText size="input" weight="bold" tone="success">
          {formatCents(0)}
        </AppText>
      </View>
      <LineChoices line={line} />
      <View className="flex-row items-center gap-3">
        <AppText size="secondary" weight="medium" className="flex-1">
          {line.unitCents > 0
            ? t('added.extras', { price: formatCents(line.unitCents) })
            : t('added.noExtras')}
        </AppText>
        <TextButton label={t('chooser.customise')} onPress={onCustomise} />
      </View>
    </View>
  )
}

export function PickConfirmation({
  pick,
  onCustomise,
  onUndo,
  onViewBag,
}: Props) {
  const { t } = useTranslation(['rewards', 'common'])
  const insets = useScreenInsets()
  const message = t('added.message', { name: pick.line.name })
  useAnnouncement(message)

  return (
    <>
      <BottomSheetScrollView contentContainerStyle={CONTENT_STYLE}>
        <View className="grow gap-4 px-4 pt-1">
          <PickPicture entry={pick.choice.entry} caption={message} />
          <PickSummary pick={pick} onCustomise={onCustomise} />
        </View>
      </BottomSheetScrollView>
      <View
        className="flex-row gap-3 px-4 pt-1.5"
        style={{ paddingBottom: insets.bottom }}
      >
        <PillButton
          label={t('common:undo')}
          variant="secondary"
          icon="arrow-undo-outline"
          onPress={onUndo}
        />
        <PillButton
          label={t('inBag.view')}
          onPress={onViewBag}
          className="flex-1"
        />
      </View>
    </>
  )
}
