import type { RefusalCode } from '@second-steep/domain/refusal'

/** An expected failure. `message` is shown to the customer or staff member. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details?: unknown,
  ) {
    super(message)
  }
}

export function createNotFoundRefusal(label: string): Refusal {
  return new Refusal('notFound', `We couldn't find that ${label}.`)
}
