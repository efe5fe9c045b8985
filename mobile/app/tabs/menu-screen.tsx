import { useTranslation } from 'react-i18next'

import type { TabRouteProps } from '@/app/routes'
import { TabScreen } from '@/components/layout/tab-screen'
import { LocationChip } from '@/components/location/location-chip'
import { MenuBrowser } from '@/components/menu/menu-browser'
import type { CategoryRequestProps } from '@/components/menu/menu-sections'
import { MenuSkeleton } from '@/components/menu/menu-skeleton'
import { BalancePill } from '@/components/navigation/balance-pill'
import { LoadFailure } from '@/components/ui/load-failure'
import { StateMessage } from '@/components/ui/state-message'
import { useCurrentMenu } from '@/hooks/catalog/use-catalog'

function MenuContent(props: CategoryRequestProps) {
  const { t } = useTranslation('menu')
  const { menuIndex, error, refetch } = useCurrentMenu()
  if (!menuIndex) {
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <MenuSkeleton />
    )
  }
  if (menuIndex.size === 0) {
    return (
      <StateMessage
        icon="cafe-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    )
  }
  return <MenuBrowser menuIndex={menuIndex} {...props} />
}

export function MenuScreen({ navigation, route }: TabRouteProps<'Menu'>) {
  const requestCategory = (category: string | undefined) =>
    navigation.setParams({ category })
  return (
    <TabScreen title={<LocationChip />} actions={<BalancePill />}>
      <MenuContent
        requestedCategory={route.params?.category}
        onRequestCategory={requestCategory}
      />
    </TabScreen>
  )
}
