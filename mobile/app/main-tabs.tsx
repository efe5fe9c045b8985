import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { FloatingTabs } from '@/components/navigation/floating-tabs'
import { usePreloadedTabs } from '@/hooks/use-preloaded-tabs'

import type { TabRoutes } from './routes'
import { HistoryScreen } from './tabs/history-screen'
import { HomeScreen } from './tabs/home-screen'
import { MenuScreen } from './tabs/menu-screen'
import { RewardsScreen } from './tabs/rewards-screen'

const Tab = createBottomTabNavigator<TabRoutes>()

export function MainTabs() {
  const preloadedTabs = usePreloadedTabs()
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
      })}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Menu" getComponent={() => MenuScreen} />
      <Tab.Screen name="Rewards" getComponent={() => RewardsScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
    </Tab.Navigator>
  )
}
