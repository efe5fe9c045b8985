import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabRoutes = {
  Home: undefined
  Menu: { category?: string } | undefined
  Rewards: undefined
  History: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Item: {
    itemId: string
    /** The bag line that saving replaces. */
    lineId?: string
    /** Opens the item in reward form. */
    rewardId?: string
    /** Initial choices, in place of the defaults. */
    optionIds?: string[]
    qty?: number
    request?: string
  }
  Bag: undefined
  /** `next` replaces Sign in on success; without it the screen goes back. */
  SignIn: { next?: 'Checkout' } | undefined
  Checkout: undefined
  Tracking: { orderId: string }
  Receipt: { orderId: string }
  Activity: undefined
  Card: undefined
  Gift: undefined
  GiftList: undefined
  Invite: undefined
  Join: { code: string }
  Profile: undefined
}

export type StackRouteProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>

export type TabRouteProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>
