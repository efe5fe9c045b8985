import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { FloatingTabs } from '@/components/navigation/floating-tabs'

import type { TabRoutes } from './routes'
import { HistoryScreen } from './tabs/history-screen'
import { HomeScreen } from './tabs/home-screen'
import { MenuScreen } from './tabs/menu-screen'
import { RewardsScreen } from './tabs/rewards-screen'

const Tab = createBottomTabNavigator<TabRoutes>()

export function MainTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Menu" getComponent={() => MenuScreen} />
      <Tab.Screen name="Rewards" getComponent={() => RewardsScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
    </Tab.Navigator>
  )
}
