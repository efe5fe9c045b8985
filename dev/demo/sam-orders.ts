import type { DemoLine, DemoOrder } from './demo-order'

const USUAL_LINE: DemoLine = { item: 'Ube Matcha', options: ['Oat milk'] }

const USUAL_ORDERS: DemoOrder[] = [145, 131, 103, 89, 68, 54, 33, 21, 8].map(
  (daysAgo, index) => ({
    daysAgo,
    time: `08:${10 + index * 4}`,
    lines: [USUAL_LINE],
    tipPercentage: index % 3 === 0 ? 15 : 0,
  }),
)

export const SAM_CARD = { brand: 'Visa', last4: '4821', expMonth: 8 }

/** These orders earn 1,640 coins and spend 1,450; this gift leaves 120. */
export const SAM_GIFT = { amount: 70, message: 'Your next matcha is on me' }

export const SAM_ORDERS: DemoOrder[] = [
  ...USUAL_ORDERS,
  { daysAgo: 152, time: '15:20', lines: [{ item: 'Strawberry Matcha' }] },
  {
    daysAgo: 138,
    time: '14:05',
    mode: 'dineIn',
    tableNumber: 7,
    tipPercentage: 15,
    lines: [{ item: 'Latte', isReward: true }, { item: 'Tiramisu' }],
  },
  {
    daysAgo: 124,
    time: '10:40',
    mode: 'downstairs',
    lines: [USUAL_LINE, { item: 'Basque Cheesecake', isReward: true }],
  },
  {
    daysAgo: 117,
    time: '12:45',
    location: 'Canal Yard',
    mode: 'dineIn',
    tableNumber: 12,
    tipPercentage: 20,
    lines: [{ item: 'Passion Fruit Mojito' }, { item: 'Halloumi Fries' }],
  },
  {
    daysAgo: 110,
    time: '16:30',
    lines: [{ item: 'Passion Fruit Mojito', isReward: true }],
  },
  {
    daysAgo: 96,
    time: '13:15',
    location: 'Canal Yard',
    lines: [
      { item: 'Iced Spanish Latte' },
      { item: 'Matcha Crêpe Cake', isReward: true },
    ],
  },
  { daysAgo: 82, time: '08:25', lines: [{ ...USUAL_LINE, isReward: true }] },
  {
    daysAgo: 64,
    time: '09:50',
    cancelReason: 'We ran out of pancake batter. Sorry!',
    lines: [{ item: 'Pancake Stack' }, { item: 'Latte', isReward: true }],
  },
  {
    daysAgo: 61,
    time: '12:10',
    lines: [
      { item: 'Hojicha Latte', isReward: true },
      { item: 'Cheese Toastie', request: 'Extra crispy, please' },
    ],
  },
  {
    daysAgo: 47,
    time: '15:05',
    tipPercentage: 10,
    lines: [{ item: 'Matcha Latte' }, { item: 'Matcha Crêpe Cake' }],
  },
  {
    daysAgo: 40,
    time: '11:30',
    lines: [
      { item: 'Latte', isReward: true },
      { item: 'Crème Brûlée', isReward: true },
    ],
  },
  { daysAgo: 27, time: '09:05', lines: [{ item: 'Mocha', isReward: true }] },
  {
    daysAgo: 14,
    time: '09:35',
    location: 'Canal Yard',
    lines: [{ item: 'Cappuccino' }, { item: 'Avocado Toast' }],
  },
  {
    daysAgo: 10,
    time: '14:50',
    mode: 'dineIn',
    tableNumber: 3,
    lines: [{ item: 'Latte' }, { item: 'Tiramisu', isReward: true }],
  },
  {
    daysAgo: 6,
    time: '12:20',
    lines: [{ item: 'Latte' }, { item: 'Egg Sando' }, { item: 'Mochi Trio' }],
  },
  {
    daysAgo: 4,
    time: '16:10',
    lines: [
      { item: 'Iced Spanish Latte', isReward: true },
      { item: 'Jalapeño Bites', isReward: true },
    ],
  },
  {
    daysAgo: 1,
    time: '08:12',
    lines: [
      { ...USUAL_LINE, request: 'Light ice, please' },
      { item: 'Fudge Brownie' },
    ],
  },
]
