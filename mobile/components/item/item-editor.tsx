import type { MenuEntry } from '@second-steep/domain/menu-index'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from 'react-native'

import type { StackRoutes } from '@/app/routes'
import { BagFullNotice } from '@/components/bag/bag-full-notice'
import { DeferredContent } from '@/components/layout/deferred-content'
import { ScreenBody } from '@/components/layout/screen-body'
import { DiscardGuard } from '@/components/navigation/discard-guard'
import { ItemPicture } from '@/components/ui/item-picture'
import { useItemForm } from '@/hooks/item/use-item-form'
import { useSaveLine } from '@/hooks/item/use-save-line'
import { useScreenInsets } from '@/hooks/use-screen-insets'

import { ItemChoices } from './item-choices'
import { ItemFooter } from './item-footer'
import { ItemHeader } from './item-header'
import { ItemSummary } from './item-summary'

const HEADER_HEIGHT = 52

interface Props {
  entry: MenuEntry
  params: StackRoutes['Item']
}

export function ItemEditor({ entry, params }: Props) {
  const { t } = useTranslation('item')
  const insets = useScreenInsets()
  const form = useItemForm(entry, params)
  const { status, saveLine } = useSaveLine(params.lineId)
  const cardOffsetRef = useRef(Infinity)
  const [isPictureHidden, setIsPictureHidden] = useState(false)

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsPictureHidden(
      nativeEvent.contentOffset.y >
        cardOffsetRef.current - insets.top - HEADER_HEIGHT,
    )
  }

  return (
    <View className="flex-1 bg-card">
      <ItemHeader title={entry.name} isOpaque={isPictureHidden} />
      <ScreenBody
        onScroll={handleScroll}
        footer={
          <>
            {status === 'bagFull' && <BagFullNotice />}
            <ItemFooter entry={entry} form={form} onSave={saveLine} />
          </>
        }
      >
        <ItemPicture
          url={entry.imageUrl}
          previewUrl={entry.thumbnailUrl}
          placeholderColor={entry.imageColor}
          isGreyed={!entry.available}
          className={entry.imageUrl ? 'aspect-square w-full' : 'h-52 w-full'}
        />
        <View
          className="-mt-6 gap-5 rounded-t-feature bg-card p-4 pt-5"
          onLayout={({ nativeEvent }) => {
            cardOffsetRef.current = nativeEvent.layout.y
          }}
        >
          <ItemSummary entry={entry} form={form} />
          <DeferredContent>
            <ItemChoices entry={entry} form={form} />
          </DeferredContent>
        </View>
      </ScreenBody>
      <DiscardGuard
        title={t('request.discard')}
        hasUnsavedInput={form.hasUnsavedRequest && status !== 'saved'}
      />
    </View>
  )
}
