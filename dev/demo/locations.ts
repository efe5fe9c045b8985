import type { LocationInput } from '@second-steep/domain/contracts/staff/location-input'

export const DEMO_TIME_ZONE = 'America/New_York'

function repeatHours(days: number[], open: string, close: string) {
  return days.map((day) => ({ day, open, close }))
}

export const DEMO_LOCATIONS = [
  {
    name: 'Alder Street',
    address: '18 Alder St',
    phone: '+15185550118',
    timeZone: DEMO_TIME_ZONE,
    modes: ['pickup', 'dineIn', 'downstairs'],
    // Open all day, so that an order can be placed at any hour.
    hours: repeatHours([0, 1, 2, 3, 4, 5, 6], '00:00', '00:00'),
    taxRate: '0.0825',
  },
  {
    name: 'Canal Yard',
    address: '4 Towpath Lane',
    phone: '+15185550104',
    timeZone: DEMO_TIME_ZONE,
    modes: ['pickup', 'dineIn'],
    hours: [
      ...repeatHours([0], '08:00', '15:00'),
      ...repeatHours([1, 2, 3, 4, 5], '07:00', '18:00'),
      ...repeatHours([6], '08:00', '17:00'),
    ],
    taxRate: '0.08875',
  },
] as const satisfies LocationInput[]

export type DemoLocationName = (typeof DEMO_LOCATIONS)[number]['name']
