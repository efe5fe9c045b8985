import { useTranslation } from 'react-i18next'

import type { StackRouteProps } from '@/app/routes'
import { ItemEditor } from '@/components/item/item-editor'
import { ItemSkeleton } from '@/components/item/item-skeleton'
import { MissingItem } from '@/components/item/missing-item'
import { StackScreen } from '@/components/layout/stack-screen'
import { LoadFailure } from '@/components/ui/load-failure'
import { useCurrentMenu } from '@/hooks/catalog/use-catalog'

export function ItemScreen({ route: { params } }: StackRouteProps<'Item'>) {
  const { t } = useTranslation('item')
  const { menu, menuIndex, error, refetch } = useCurrentMenu()
  const entry = menuIndex?.get(params.itemId)

  // A link opened over this screen changes its params, so the key resets it.
  if (entry) return <ItemEditor key={entry.id} entry={entry} params={params} />
  if (!menu && !error) return <ItemSkeleton />
  return (
    <StackScreen title={t('title')}>
      {menu ? (
        <MissingItem
          isServedElsewhere={menu.otherLocationItemIds.includes(params.itemId)}
        />
      ) : (
        <LoadFailure error={error} onRetry={refetch} />
      )}
    </StackScreen>
  )
}
