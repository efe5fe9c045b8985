import { useNavigation } from '@react-navigation/native'
import type { MenuItem } from '@second-steep/domain/contracts/menu'
import { cx } from 'class-variance-authority'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { SectionFallback } from '@/components/ui/section-fallback'
import { SectionHead } from '@/components/ui/section-head'
import { Tappable } from '@/components/ui/tappable'
import { TextButton } from '@/components/ui/text-button'
import { useCurrentMenu } from '@/hooks/catalog/use-catalog'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useOpenTab } from '@/hooks/use-open-tab'
import { joinDetails } from '@/lib/text/describe-order'

function CategoryTile({
  category,
  items,
}: {
  category: string
  items: MenuItem[]
}) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const coverItem =
    items.find((item) => item.available && item.thumbnailUrl) ?? items[0]
  const itemCountText = t('categories.itemCount', { count: items.length })
  return (
    <Tappable
      role="button"
      aria-label={joinDetails([category, itemCountText])}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Menu', params: { category } })
      }
      className={cx(
        'rounded-card bg-card p-1.5',
        isCompact ? 'w-[120px]' : 'w-[140px]',
      )}
    >
      <ItemPicture
        url={coverItem?.thumbnailUrl ?? null}
        placeholderColor={coverItem?.imageColor}
        className="aspect-square w-full rounded-field"
      />
      <View className="px-1.5 pb-1 pt-2">
        <AppText weight="semibold" numberOfLines={2}>
          {category}
        </AppText>
        <AppText size="caption" tone="muted">
          {itemCountText}
        </AppText>
      </View>
    </Tappable>
  )
}

export function MenuCategories() {
  const { t } = useTranslation(['home', 'common'])
  const openTab = useOpenTab()
  const menuQuery = useCurrentMenu()
  const { menu } = menuQuery
  if (menu?.categories.length === 0) return null
  return (
    <View>
      <SectionHead
        title={t('categories.title')}
        action={
          <TextButton
            label={t('common:seeAll')}
            aria-label={t('categories.seeAll')}
            onPress={() => openTab('Menu')}
          />
        }
      />
      {menu ? (
        <View className="-mx-4">
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View className="flex-row gap-3 px-4">
              {menu.categories.map((category) => (
                <CategoryTile
                  key={category}
                  category={category}
                  items={menu.items.filter(
                    (item) => item.category === category,
                  )}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      ) : (
        <SectionFallback query={menuQuery} />
      )}
    </View>
  )
}
