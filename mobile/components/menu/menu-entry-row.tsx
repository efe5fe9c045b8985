import { useNavigation } from '@react-navigation/native'
import { createLineDraft } from '@second-steep/domain/bag'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import { formatCents } from '@second-steep/domain/money'
import { getDefaultOptionIds } from '@second-steep/domain/options'
import { calculateUnitCents, priceEntry } from '@second-steep/domain/pricing'
import { cx } from 'class-variance-authority'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { Tag } from '@/components/ui/tag'
import { Tappable } from '@/components/ui/tappable'
import { useIsCompact } from '@/hooks/use-is-compact'
import { playTapHaptic } from '@/lib/feedback'
import { useBagStore } from '@/stores/bag.store'

import { HighlightedText } from './highlighted-text'
import { QuickAddButton } from './quick-add-button'

interface Props {
  entry: MenuEntry
  /** The search text to highlight. */
  query?: string
  /** Called when the item is opened or added. */
  onSelect?(): void
}

function addWithDefaults(entry: MenuEntry): boolean {
  const pricing = priceEntry(
    entry,
    { qty: 1, optionIds: getDefaultOptionIds(entry) },
    [],
  )
  return (
    pricing.ok && useBagStore.getState().addLine(createLineDraft(pricing.line))
  )
}

export const MenuEntryRow = memo(function MenuEntryRow({
  entry,
  query = '',
  onSelect,
}: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const { name, description, available } = entry
  const price = formatCents(
    calculateUnitCents(entry, getDefaultOptionIds(entry), false),
  )

  function openItem() {
    onSelect?.()
    Keyboard.dismiss()
    navigation.navigate('Item', { itemId: entry.id })
  }

  function addItem() {
    // Item detail explains a missing choice or a full bag.
    if (!addWithDefaults(entry)) return openItem()
    onSelect?.()
    playTapHaptic()
  }

  return (
    <View className="mb-3">
      <Tappable
        role="button"
        aria-label={[name, price, !available && t('soldOut'), description]
          .filter(Boolean)
          .join(', ')}
        onPress={openItem}
        className="flex-row gap-3 rounded-card bg-card p-2"
      >
        <ItemPicture
          url={entry.thumbnailUrl}
          placeholderColor={entry.imageColor}
          isGreyed={!available}
          className={cx('rounded-field', isCompact ? 'h-24 w-24' : 'h-28 w-28')}
        />
        <View className="flex-1 gap-0.5 pr-1 pt-1">
          <HighlightedText
            text={name}
            query={query}
            size="input"
            weight="semibold"
            tone={available ? 'ink' : 'muted'}
            numberOfLines={2}
          />
          <HighlightedText
            text={description}
            query={query}
            size="secondary"
            tone="muted"
            numberOfLines={2}
            className="mb-1"
          />
          <View className="mt-auto min-h-9 flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText
              size="row"
              weight="bold"
              tone={available ? 'accent-ink' : 'muted'}
              className="py-1.5"
            >
              {price}
            </AppText>
            {!available && <Tag label={t('soldOut')} />}
          </View>
        </View>
      </Tappable>
      {available && <QuickAddButton entry={entry} onPress={addItem} />}
    </View>
  )
})
