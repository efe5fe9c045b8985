import { countBagItems } from '@second-steep/domain/bag'
import type { MenuEntry } from '@second-steep/domain/menu-index'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { useBagStore } from '@/stores/bag.store'

interface Props {
  entry: MenuEntry
  onPress(): void
}

/** A plus, which shows the item's count once the item is in the bag. */
export function QuickAddButton({ entry, onPress }: Props) {
  const { t } = useTranslation('menu')
  const count = useBagStore(({ lines }) =>
    countBagItems(lines.filter(({ itemId }) => itemId === entry.id)),
  )
  return (
    <Tappable
      role="button"
      aria-label={t('add', { name: entry.name, count })}
      onPress={onPress}
      className="absolute bottom-0 right-0 h-[52px] w-14 items-center justify-center"
    >
      <View className="h-9 min-w-9 items-center justify-center rounded-full bg-accent px-1">
        {count > 0 ? (
          <AppText
            size="row"
            weight="bold"
            tone="on-accent"
            maxFontSizeMultiplier={1.2}
          >
            {count}
          </AppText>
        ) : (
          <Icon name="add" size={22} tone="on-accent" />
        )}
      </View>
    </Tappable>
  )
}
