import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'

import type { StackRoutes } from './routes'

export const linkingOptions: LinkingOptions<StackRoutes> = {
  // The system delivers only the HTTPS hosts that the app config lists.
  prefixes: [createURL('/'), 'https://*'],
  config: {
    // Puts the tabs under a deep-linked screen, so that Back has a target.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Menu: 'menu',
          Rewards: 'rewards',
          History: 'history',
        },
      },
      Item: {
        path: 'item/:itemId',
        parse: {
          qty: Number,
          optionIds: (text) => text.split(',').filter(Boolean),
        },
        stringify: { optionIds: (ids: string[]) => ids.join(',') },
      },
      Bag: 'bag',
      SignIn: 'sign-in',
      Checkout: 'checkout',
      Tracking: 'track/:orderId',
      Receipt: 'receipt/:orderId',
      Activity: 'activity',
      Card: 'card',
      Gift: 'gift',
      GiftList: 'gifts',
      Invite: 'invite',
      Join: 'invite/:code',
      Profile: 'profile',
    },
  },
}
