import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LineChoices } from '@/components/order/line-choices'
import { AppText } from '@/components/ui/app-text'
import { PillButton } from '@/components/ui/pill-button'
import { TextButton } from '@/components/ui/text-button'
import { useAnnouncement } from '@/hooks/use-announcement'
import type { RewardPick } from '@/hooks/use-reward-pick'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { PickPicture } from './pick-picture'

const CONTENT_STYLE = { flexGrow: 1 }

interface Props {
  pick: RewardPick
  onCustomise(): void
  onUndo(): void
  onViewBag(): void
}

export function PickConfirmation({
  pick: { choice, line },
  onCustomise,
  onUndo,
  onViewBag,
}: Props) {
  const { t } = useTranslation(['rewards', 'common'])
  const insets = useScreenInsets()
  const message = t('added.subtitle', { name: line.name })
  useAnnouncement(message)

  return (
    <>
      <BottomSheetScrollView contentContainerStyle={CONTENT_STYLE}>
        <View className="grow gap-4 px-4 pt-1">
          <PickPicture entry={choice.entry} />
          <View className="gap-1">
            <AppText role="status" size="section" weight="bold">
              {message}
            </AppText>
            <LineChoices line={line} />
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText size="section" weight="bold" tone="success">
                {formatCents(0)}
              </AppText>
              <AppText tone="muted" className="grow line-through">
                {formatCents(choice.entry.priceCents)}
              </AppText>
              <TextButton
                label={t('chooser.customise')}
                onPress={onCustomise}
              />
            </View>
          </View>
        </View>
      </BottomSheetScrollView>
      <View
        className="flex-row gap-3 px-4 pt-3"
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
