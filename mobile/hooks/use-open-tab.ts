import { useNavigation } from '@react-navigation/native'

import type { TabRoutes } from '@/app/routes'

/** Returns a function that closes every pushed screen and shows a tab. */
export function useOpenTab() {
  const navigation = useNavigation()
  return (screen: keyof TabRoutes) =>
    navigation.navigate('Tabs', { screen }, { pop: true })
}
