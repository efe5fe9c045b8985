export const MAX_LINE_QUANTITY = 20
export const MAX_ORDER_LINES = 50
export const MAX_REWARD_LINES = 2
export const MAX_REQUEST_LENGTH = 140
export const MAX_TABLE_NUMBER = 99
export const MAX_PREP_MINUTES = 120
export const MAX_PRICE_CENTS = 100_000
export const MAX_NAME_LENGTH = 60
export const MAX_REASON_LENGTH = 200

export const MIN_GIFT_COINS = 10
export const MAX_GIFTS_PER_DAY = 5
export const MAX_GIFT_MESSAGE_LENGTH = 140
export const GIFT_EXPIRY_DAYS = 90
export const REFERRAL_BONUS_COINS = 100

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_RESEND_SECONDS = 30

export const PAGE_SIZE = 20
