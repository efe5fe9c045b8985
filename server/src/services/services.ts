import type { PushPlatform } from '@second-steep/domain/contracts/user'

import type { PaymentProvider } from './payment-provider'

export interface SmsSender {
  /** `phone` is E.164. Rejects when the text was not accepted for delivery. */
  sendCode(phone: string, code: string): Promise<void>
}

export interface PushMessage {
  token: string
  platform: PushPlatform | null
  kind: 'ready' | 'cancelled'
  orderId: string
  /** Equal for every attempt at one push, so the phone shows it once. */
  collapseKey: string
  title: string
  body: string
}

export interface PushSender {
  /** A rejection is retried; `invalidToken` unregisters the token. */
  send(message: PushMessage): Promise<{ status: 'sent' | 'invalidToken' }>
}

export interface Clock {
  now(): Date
}

/** The outside systems that the cafe's own module connects. */
export interface Adapters {
  sms: SmsSender
  payments: PaymentProvider
  push: PushSender
}

export interface Services extends Adapters {
  clock: Clock
}
