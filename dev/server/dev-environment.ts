const RAISED_LIMIT = '100000'

/** The settings of the dev server and of tests, DATABASE_URL aside. */
export const DEV_ENVIRONMENT = {
  PUBLIC_URL: 'http://localhost:4000',
  HASH_SECRET: 'second-steep-development-only-secret',
  CAFE_COUNTRY: 'US',
  CAFE_TIME_ZONE: 'America/New_York',
  CODES_PER_PHONE_AND_ADDRESS_PER_DAY: RAISED_LIMIT,
  CODES_PER_PHONE_PER_DAY: RAISED_LIMIT,
  CODES_PER_ADDRESS_PER_HOUR: RAISED_LIMIT,
  DECLINES_PER_MEMBER_PER_DAY: RAISED_LIMIT,
  // Setting the dev clock forward must not sign anyone out.
  MEMBER_SESSION_IDLE_DAYS: '36500',
  STAFF_SESSION_IDLE_DAYS: '36500',
  LOG_LEVEL: 'warn',
}
