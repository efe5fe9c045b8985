export const STAFF_LOGINS = {
  owner: {
    name: 'Mina Okada',
    email: 'owner@secondsteep.test',
    password: 'first-flush-owner',
    role: 'owner',
  },
  barista: {
    name: 'Theo Marsh',
    email: 'barista@secondsteep.test',
    password: 'first-flush-barista',
    role: 'barista',
  },
} as const

export const MEMBER_LOGINS = {
  sam: {
    name: 'Sam',
    phone: '+15185550101',
    about: 'Sam: 120 coins, Whisk, a saved Visa and months of history',
  },
  noor: {
    name: 'Noor',
    phone: '+15185550102',
    about: 'Noor: Sprout with 990 lifetime coins, 10 short of Whisk',
  },
  gabriel: {
    name: 'Gabriel',
    phone: '+15185550103',
    about: 'Gabriel: Gold Spoon, earning at 1.5×',
  },
} as const
