import type { DemoLine, DemoOrder } from './demo-order'
import { MEMBER_LOGINS } from './logins'
import { SAM_ORDERS } from './sam-orders'

export interface DemoMember {
  name: string
  phone: string
  orders: DemoOrder[]
}

const REGULAR_NAMES = ['Priya', 'Jonas', 'Amara', 'Wen', 'Lucía', 'Oskar']
const ORDERS_PER_REGULAR = 14

// Any two consecutive bags earn more coins than a drink reward costs.
const REGULAR_BAGS: DemoLine[][] = [
  [
    { item: 'Strawberry Matcha', options: ['Oat milk'] },
    { item: 'Mochi Trio' },
  ],
  [{ item: 'Latte', qty: 2 }, { item: 'Chocolate Chunk Cookie' }],
  [{ item: 'Matcha Latte' }, { item: 'Egg Sando' }],
  [{ item: 'Cold Brew' }, { item: 'Tomato Mozzarella Bagel' }],
  [{ item: 'Strawberry Matcha', qty: 2 }, { item: 'Basque Cheesecake' }],
  [{ item: 'Cappuccino', options: ['Extra shot'] }],
  [{ item: 'Classic Mojito' }, { item: 'Halloumi Fries' }],
  [{ item: 'Iced Matcha Latte', options: ['Almond milk'] }],
  [{ item: 'Latte', options: ['Oat milk'] }, { item: 'Avocado Toast' }],
]

function createWeeklyOrders(
  weekCount: number,
  { daysAgo, ...order }: DemoOrder,
): DemoOrder[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    ...order,
    daysAgo: daysAgo + weekIndex * 7,
  }))
}

/** Varies by index instead of at random, so that every seed is the same. */
function createRegularOrder(
  memberIndex: number,
  orderIndex: number,
): DemoOrder {
  const variant = memberIndex * 5 + orderIndex
  const intervalDays = 2 + (memberIndex % 2)
  const laterOrderCount = ORDERS_PER_REGULAR - 1 - orderIndex
  const paidLines = REGULAR_BAGS[variant % REGULAR_BAGS.length] ?? []
  const rewardLines =
    orderIndex % 3 === 2 ? [{ item: 'Matcha Latte', isReward: true }] : []
  return {
    daysAgo: 1 + (memberIndex % 3) + laterOrderCount * intervalDays,
    time: `${10 + (variant % 4)}:${10 + ((variant * 7) % 50)}`,
    location: memberIndex % 3 === 1 ? 'Canal Yard' : 'Alder Street',
    tipPercentage: [0, 15, 10, 0, 20][variant % 5],
    lines: [...paidLines, ...rewardLines],
  }
}

export const DEMO_MEMBERS: DemoMember[] = [
  { ...MEMBER_LOGINS.sam, orders: SAM_ORDERS },
  {
    ...MEMBER_LOGINS.noor,
    // 9 orders of $11.00 earn 990 coins.
    orders: createWeeklyOrders(9, {
      daysAgo: 3,
      time: '14:30',
      location: 'Canal Yard',
      lines: [{ item: 'Cappuccino' }, { item: 'Tiramisu' }],
    }),
  },
  {
    ...MEMBER_LOGINS.gabriel,
    orders: [
      ...createWeeklyOrders(12, {
        daysAgo: 5,
        time: '09:15',
        mode: 'downstairs',
        tipPercentage: 15,
        lines: [
          { item: 'Americano', qty: 2 },
          { item: 'Latte', qty: 2, options: ['Extra shot'] },
          { item: 'Cheese Toastie', qty: 2 },
        ],
      }),
      ...createWeeklyOrders(12, {
        daysAgo: 2,
        time: '15:45',
        lines: [
          { item: 'Iced Caramel Latte', isReward: true },
          { item: 'Basque Cheesecake', isReward: true },
        ],
      }),
    ],
  },
  ...REGULAR_NAMES.map((name, memberIndex) => ({
    name,
    phone: `+1518555011${memberIndex}`,
    orders: Array.from({ length: ORDERS_PER_REGULAR }, (_, orderIndex) =>
      createRegularOrder(memberIndex, orderIndex),
    ),
  })),
]
