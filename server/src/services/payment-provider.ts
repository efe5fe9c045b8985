export interface CardSummary {
  brand: string
  last4: string
}

export interface ProcessorCard extends CardSummary {
  /** Reusable, and distinct for each `saveCard` idempotency key. */
  processorToken: string
  expMonth: number
  /** Four digits. */
  expYear: number
}

export interface Approval {
  status: 'approved'
  paymentRef: string
  card?: CardSummary
}

/** `message` is shown to the customer. */
export interface Decline {
  status: 'declined'
  message: string
}

/** The call may or may not have taken effect; it is repeated with its key. */
interface UnknownOutcome {
  status: 'unknown'
}

export type ChargeOutcome = Approval | Decline | UnknownOutcome
export type ChargeLookup = ChargeOutcome | { status: 'notFound' }
export type SaveCardOutcome =
  { status: 'saved'; card: ProcessorCard } | Decline | UnknownOutcome
export type RefundOutcome =
  { status: 'done' } | { status: 'failed'; message: string } | UnknownOutcome

export interface RefundRequest {
  orderId: string
  paymentRef: string
  amountCents: number
  idempotencyKey: string
}

/**
 * The card processor. A repeated `idempotencyKey` must return the first
 * outcome and move no more money. A rejection counts as `unknown`.
 */
export interface PaymentProvider {
  readonly minimumChargeCents: number
  charge(
    orderId: string,
    token: string,
    idempotencyKey: string,
    amountCents: number,
  ): Promise<ChargeOutcome>
  findCharge(idempotencyKey: string): Promise<ChargeLookup>
  refund(request: RefundRequest): Promise<RefundOutcome>
  /** Exchanges a single-use `token` for a reusable one. */
  saveCard(token: string, idempotencyKey: string): Promise<SaveCardOutcome>
  /** Resolves also when the card is already removed. */
  removeCard(processorToken: string): Promise<void>
}
