import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { getOpeningState } from '../src/opening-hours'

const MINUTES_PER_DAY = 1440
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

function repeatDaily(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }))
}

function getState(hours, time, timeZone = 'UTC') {
  return getOpeningState({ hours, timeZone }, new Date(time))
}

describe('a range within one day', () => {
  const hours = repeatDaily('07:00', '17:00')

  test.each([
    ['06:59:59', false],
    ['07:00:00', true],
    ['16:59:59', true],
    ['17:00:00', false],
    ['17:01:00', false],
  ])('at %s isOpen is %s', (time, expected) => {
    expect(getState(hours, `2027-01-08T${time}Z`).isOpen).toBe(expected)
  })

  test('reports the next opening after closing time', () => {
    expect(getState(hours, '2027-01-08T20:00Z').nextChange).toEqual({
      at: '2027-01-09T07:00:00.000Z',
      day: 6,
      time: '07:00',
      daysAhead: 1,
    })
  })
})

describe('Friday 18:00 to 02:00, with no Saturday range', () => {
  const hours = [{ day: 5, open: '18:00', close: '02:00' }]

  test('is open on Saturday at 01:30', () => {
    expect(getState(hours, '2027-01-09T01:30Z').isOpen).toBe(true)
  })

  test('is closed from Saturday at 02:00 until the next Friday', () => {
    expect(getState(hours, '2027-01-09T02:00Z')).toMatchObject({
      isOpen: false,
      nextChange: { day: 5, time: '18:00', daysAhead: 6 },
    })
  })
})

describe('several ranges', () => {
  test('is closed between the ranges of a split day', () => {
    const hours = [
      { day: 5, open: '17:00', close: '21:00' },
      { day: 5, open: '07:00', close: '14:00' },
    ]
    expect(getState(hours, '2027-01-08T15:00Z')).toMatchObject({
      isOpen: false,
      nextChange: { time: '17:00', daysAhead: 0 },
    })
  })

  test('adjacent ranges close at the end of the last one', () => {
    const hours = [
      { day: 6, open: '20:00', close: '00:00' },
      { day: 0, open: '00:00', close: '03:00' },
    ]
    expect(getState(hours, '2027-01-09T21:00Z').nextChange).toMatchObject({
      day: 0,
      time: '03:00',
    })
  })

  test('00:00 to 00:00 on every day never closes', () => {
    expect(
      getState(repeatDaily('00:00', '00:00'), '2027-01-08T00:00Z'),
    ).toMatchObject({ isOpen: true, nextChange: null })
  })

  test('a location without hours never opens', () => {
    expect(getState([], '2027-01-08T12:00Z')).toMatchObject({
      isOpen: false,
      nextChange: null,
    })
  })
})

describe('in America/New_York', () => {
  const getLocalState = (hours, time) =>
    getState(hours, time, 'America/New_York')

  test.each([
    ['2027-03-13T11:30Z', false],
    ['2027-03-14T11:30Z', true],
    ['2027-11-06T11:30Z', true],
    ['2027-11-07T11:30Z', false],
  ])('with a 07:00 opening, at %s isOpen is %s', (time, expected) => {
    const hours = repeatDaily('07:00', '17:00')
    expect(getLocalState(hours, time).isOpen).toBe(expected)
  })

  test('localDay is the weekday of the location, not of UTC', () => {
    expect(getLocalState([], '2027-01-09T03:00Z').localDay).toBe(5)
  })

  test.each([
    ['starts', '2027-03-14T04:00Z', '2027-03-14T08:00:00.000Z'],
    ['ends', '2027-11-07T04:00Z', '2027-11-07T09:00:00.000Z'],
  ])(
    'an overnight range closes by the wall clock when daylight saving %s',
    (_transition, time, expectedClose) => {
      const hours = [{ day: 6, open: '22:00', close: '04:00' }]
      expect(getLocalState(hours, time).nextChange.at).toBe(expectedClose)
    },
  )

  test.each(['2027-03-14T07:00Z', '2027-11-08T04:30Z'])(
    'all-day hours have no gap on the day of a clock change, at %s',
    (time) => {
      expect(getLocalState(repeatDaily('00:00', '00:00'), time)).toMatchObject({
        isOpen: true,
        nextChange: null,
      })
    },
  )
})

describe('against a minute-of-week model', () => {
  const SUNDAY_IN_KOLKATA_MS = Date.parse('2027-01-03T00:00+05:30')
  const toEpochMs = (minute) => SUNDAY_IN_KOLKATA_MS + minute * 60_000
  const formatTime = (minute) =>
    new Date(minute * 60_000).toISOString().slice(11, 16)

  const halfHour = fc.nat(47).map((index) => index * 30)
  const weeklyRanges = fc.array(
    fc.record({ day: fc.nat(6), open: halfHour, close: halfHour }),
    { maxLength: 10 },
  )
  const minuteOfWeek = fc.nat(7 * 96 - 1).map((index) => index * 15)

  function isOpenInModel(ranges, minute) {
    return ranges.some(({ day, open, close }) => {
      const duration = close - open + (close <= open ? MINUTES_PER_DAY : 0)
      const start = day * MINUTES_PER_DAY + open
      return (minute - start + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < duration
    })
  }

  function findChangeInModel(ranges, minute) {
    for (let next = minute; next <= minute + MINUTES_PER_WEEK; next += 15) {
      if (isOpenInModel(ranges, next) !== isOpenInModel(ranges, minute)) {
        return new Date(toEpochMs(next)).toISOString()
      }
    }
  }

  test('the state and its next change match for any hours', () => {
    fc.assert(
      fc.property(weeklyRanges, minuteOfWeek, (ranges, minute) => {
        const hours = ranges.map(({ day, open, close }) => ({
          day,
          open: formatTime(open),
          close: formatTime(close),
        }))
        const state = getState(hours, toEpochMs(minute), 'Asia/Kolkata')
        expect(state.isOpen).toBe(isOpenInModel(ranges, minute))
        expect(state.nextChange?.at).toBe(findChangeInModel(ranges, minute))
      }),
      { seed: 1700, numRuns: 200 },
    )
  })
})
