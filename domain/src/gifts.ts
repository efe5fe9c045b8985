import * as z from 'zod'

import { giftAmountSchema, giftMessageSchema } from './contracts/gift'
import { MIN_GIFT_COINS } from './limits'
import { formatInteger } from './money'
import { parseTypedInteger } from './number-input'
import { type CountryCode, createPhoneSchema } from './phone'

interface Sender {
  phone: string
  coinBalance: number
}

interface GiftProblem {
  code: 'giftToSelf' | 'insufficientCoins'
  message: string
}

/** `toPhone` is in E.164 format. */
export function findRecipientProblem(
  toPhone: string,
  sender: Sender,
): GiftProblem | null {
  if (toPhone !== sender.phone) return null
  return {
    code: 'giftToSelf',
    message: "That's your own number. Enter a friend's instead.",
  }
}

export function findBalanceProblem(
  amount: number,
  { coinBalance }: Sender,
): GiftProblem | null {
  if (amount <= coinBalance) return null
  return {
    code: 'insufficientCoins',
    message:
      coinBalance < MIN_GIFT_COINS
        ? `You need at least ${MIN_GIFT_COINS} coins to send a gift.`
        : `You have ${formatInteger(coinBalance)} coins to give.`,
  }
}

/** Parses the gift form's text fields into a GiftRequest. */
export function createGiftFormSchema(sender: Sender, country: CountryCode) {
  return z.object({
    toPhone: createPhoneSchema(country).superRefine((toPhone, context) => {
      const problem = findRecipientProblem(toPhone, sender)
      if (problem) context.addIssue(problem.message)
    }),
    amount: z
      .string()
      .transform((text) => parseTypedInteger(text))
      .pipe(giftAmountSchema)
      .superRefine((amount, context) => {
        const problem = findBalanceProblem(amount, sender)
        if (problem) context.addIssue(problem.message)
      }),
    message: giftMessageSchema,
  })
}
