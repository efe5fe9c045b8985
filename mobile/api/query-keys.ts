/**
 * Every query key is one of these or starts with one. Keys under `member` are
 * private, and are removed at sign-out.
 */
export const queryKeys = {
  catalog: ['catalog'],
  cafe: ['catalog', 'cafe'],
  locations: ['catalog', 'locations'],
  menu: ['catalog', 'menu'],
  rewards: ['catalog', 'rewards'],

  member: ['member'],
  user: ['member', 'user'],
  ledger: ['member', 'ledger'],
  cards: ['member', 'cards'],
  gifts: ['member', 'gifts'],
  referrals: ['member', 'referrals'],

  orders: ['member', 'orders'],
  order: ['member', 'orders', 'detail'],
  activeOrders: ['member', 'orders', 'active'],
  history: ['member', 'orders', 'history'],
  filteredHistory: ['member', 'orders', 'filtered'],
  usuals: ['member', 'orders', 'usuals'],
  orderByKey: ['member', 'orders', 'by-key'],

  pushPermission: ['device', 'push-permission'],
  walletAvailability: ['device', 'wallet-availability'],
} as const
