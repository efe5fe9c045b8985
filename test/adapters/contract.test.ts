import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { getProcessorKey } from '../../server/src/payments/attempt-charge'
import { loadAdapters } from '../../server/src/services/load-adapters'

// Not ADAPTERS_MODULE, so that a production shell never runs these for real.
const { sms, payments, push, sandbox } = await loadAdapters(
  process.env.CONTRACT_MODULE ?? 'test/adapters/stand-in-module.ts',
)
const AMOUNT_CENTS = 450

/** The returned `repeatCharge` sends the same call again. */
async function chargeToken(token, amountCents = AMOUNT_CENTS) {
  const orderId = randomUUID()
  const key = getProcessorKey(orderId, 'charge')
  const repeatCharge = () => payments.charge(orderId, token, key, amountCents)
  return { orderId, key, repeatCharge, outcome: await repeatCharge() }
}

async function saveCard() {
  const token = await sandbox.createApprovedToken()
  const key = getProcessorKey(randomUUID(), 'card')
  return { token, key, ...(await payments.saveCard(token, key)) }
}

async function createRefundRequest() {
  const { orderId, outcome } = await chargeToken(
    await sandbox.createApprovedToken(),
  )
  return {
    orderId,
    paymentRef: outcome.paymentRef,
    amountCents: AMOUNT_CENTS,
    idempotencyKey: randomUUID(),
  }
}

describe('charge', () => {
  test('approves the minimum charge, with a reference', async () => {
    const amountCents = Math.max(payments.minimumChargeCents, 1)

    const { outcome } = await chargeToken(
      await sandbox.createApprovedToken(),
      amountCents,
    )

    expect(outcome).toMatchObject({
      status: 'approved',
      paymentRef: expect.stringMatching(/./),
    })
  })

  test('returns a decline as a value, with a message', async () => {
    const { outcome } = await chargeToken(await sandbox.createDeclinedToken())

    expect(outcome).toEqual({
      status: 'declined',
      message: expect.stringMatching(/./),
    })
  })

  test.each(['createApprovedToken', 'createDeclinedToken'])(
    'answers a repeated key with the first outcome (%s)',
    async (factoryName) => {
      const { outcome, repeatCharge } = await chargeToken(
        await sandbox[factoryName](),
      )

      expect(await repeatCharge()).toEqual(outcome)
    },
  )

  test('declines a single-use token the second time', async () => {
    const token = await sandbox.createApprovedToken()
    await chargeToken(token)

    expect((await chargeToken(token)).outcome.status).toBe('declined')
  })
})

describe('findCharge', () => {
  test('finds an approved charge by its key', async () => {
    const { key, outcome } = await chargeToken(
      await sandbox.createApprovedToken(),
    )

    expect(await payments.findCharge(key)).toMatchObject({
      status: 'approved',
      paymentRef: outcome.paymentRef,
    })
  })

  test('answers notFound for an unused key', async () => {
    const key = getProcessorKey(randomUUID(), 'charge')

    expect(await payments.findCharge(key)).toEqual({ status: 'notFound' })
  })
})

describe('refund', () => {
  test('answers done, also to a repeated key', async () => {
    const request = await createRefundRequest()

    const outcomes = [
      await payments.refund(request),
      await payments.refund(request),
    ]

    expect(outcomes).toEqual([{ status: 'done' }, { status: 'done' }])
  })

  test('fails for a charge that is already refunded', async () => {
    const request = await createRefundRequest()
    await payments.refund(request)

    const outcome = await payments.refund({
      ...request,
      idempotencyKey: randomUUID(),
    })

    expect(outcome).toEqual({ status: 'failed', message: expect.any(String) })
  })
})

describe('saveCard', () => {
  test('describes the card', async () => {
    const { card } = await saveCard()

    expect(card).toMatchObject({
      brand: expect.any(String),
      last4: expect.stringMatching(/^\d{4}$/),
      expMonth: expect.any(Number),
    })
    expect(card.expYear).toBeGreaterThan(2000)
  })

  test('answers a repeated key with the same card', async () => {
    const { token, key, card } = await saveCard()

    expect(await payments.saveCard(token, key)).toEqual({
      status: 'saved',
      card,
    })
  })

  test('gives each saved card its own token', async () => {
    const [first, second] = [await saveCard(), await saveCard()]

    expect(second.card.processorToken).not.toBe(first.card.processorToken)
  })

  test('returns a token that can be charged repeatedly', async () => {
    const { card } = await saveCard()
    await chargeToken(card.processorToken)

    expect((await chargeToken(card.processorToken)).outcome.status).toBe(
      'approved',
    )
  })
})

describe('removeCard', () => {
  test('stops the card from being charged', async () => {
    const { card } = await saveCard()

    await payments.removeCard(card.processorToken)

    expect((await chargeToken(card.processorToken)).outcome.status).toBe(
      'declined',
    )
  })

  test('resolves for a card that is already removed', async () => {
    const { card } = await saveCard()
    await payments.removeCard(card.processorToken)

    await expect(
      payments.removeCard(card.processorToken),
    ).resolves.toBeUndefined()
  })
})

test('sms.sendCode accepts a code for the sandbox phone', async () => {
  await expect(sms.sendCode(sandbox.phone, '012345')).resolves.toBeUndefined()
})

test('push.send accepts a message for the sandbox device', async () => {
  const outcome = await push.send({
    token: sandbox.pushToken,
    platform: sandbox.pushPlatform,
    kind: 'ready',
    orderId: randomUUID(),
    collapseKey: randomUUID(),
    title: 'Order 1 is ready',
    body: 'This is a test.',
  })

  expect(outcome).toEqual({ status: 'sent' })
})
