import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { ScreenLayer } from '@/components/layout/screen-layer'

import { MainTabs } from './main-tabs'
import type { StackRoutes } from './routes'
import { ActivityScreen } from './screens/activity-screen'
import { BagScreen } from './screens/bag-screen'
import { CardScreen } from './screens/card-screen'
import { CheckoutScreen } from './screens/checkout-screen'
import { GiftListScreen } from './screens/gift-list-screen'
import { GiftScreen } from './screens/gift-screen'
import { InviteScreen } from './screens/invite-screen'
import { ItemScreen } from './screens/item-screen'
import { JoinScreen } from './screens/join-screen'
import { ProfileScreen } from './screens/profile-screen'
import { ReceiptScreen } from './screens/receipt-screen'
import { SignInScreen } from './screens/sign-in-screen'
import { TrackingScreen } from './screens/tracking-screen'

const Stack = createNativeStackNavigator<StackRoutes>()

// With inline requires, getComponent defers a screen's modules until it opens.
export function RootStack() {
  return (
    <ScreenLayer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Item" getComponent={() => ItemScreen} />
        <Stack.Screen name="Bag" getComponent={() => BagScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="Checkout" getComponent={() => CheckoutScreen} />
        <Stack.Screen name="Tracking" getComponent={() => TrackingScreen} />
        <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
        <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
        <Stack.Screen name="Card" getComponent={() => CardScreen} />
        <Stack.Screen name="Gift" getComponent={() => GiftScreen} />
        <Stack.Screen name="GiftList" getComponent={() => GiftListScreen} />
        <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
        <Stack.Screen name="Join" getComponent={() => JoinScreen} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      </Stack.Navigator>
    </ScreenLayer>
  )
}
