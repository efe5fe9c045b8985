import { expect, test } from 'vitest'

import { timeZoneSchema } from '../src/contracts/location'
import { getOpeningState } from '../src/opening-hours'

test.each(['PST', 'EST', 'IST'])('the abbreviation %s is refused', (name) => {
  expect(timeZoneSchema.safeParse(name).success).toBe(false)
})

test('every zone that Intl lists is accepted and has an opening state', () => {
  for (const name of ['UTC', ...Intl.supportedValuesOf('timeZone')]) {
    const location = { hours: [], timeZone: timeZoneSchema.parse(name) }
    expect(getOpeningState(location, new Date(0)).isOpen).toBe(false)
  }
})
