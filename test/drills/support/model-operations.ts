import { sendGift, signIn } from '../../support/membership'
import { createPhone } from '../../support/test-accounts'
import {
  createCardPayment,
  createLine,
  submitOrder,
} from '../../support/test-cafe'

const CLOCK_STEPS_MINUTES = [1, 1, 1, 4, 4, 5, 59, 60, 24 * 60, 90 * 24 * 60]

/** Picks among the latest `count` values, so that operations collide often. */
function pickRecent(values, choice, count) {
  return values.at(-1 - (choice % Math.min(count, values.length)))
}

/**
 * Each operation takes three random integers, acts on both the server and
 * `model`, and resolves to `[actualStatus, expectedStatus]`.
 */
export function createOperations({ server, owner, cafe, model }) {
  const unregisteredPhones = [createPhone(), createPhone()]
  const pickMember = (choice) => pickRecent(model.members, choice, 5)

  async function placeOrder([memberChoice, qtyChoice], outcome, isRedeeming) {
    const member = pickMember(memberChoice)
    const qty = (qtyChoice % 8) + (isRedeeming && outcome === 'approve' ? 0 : 1)
    const lines = [
      ...(qty > 0 ? [createLine(cafe.items.beans, { qty })] : []),
      ...(isRedeeming
        ? [createLine(cafe.items.latte, { reward: cafe.rewards.drink })]
        : []),
    ]
    const request = cafe.buildRequest(lines, {
      payment: createCardPayment(outcome),
    })

    const { status, body } = await submitOrder(member.client, request)
    const expectedStatus = model.placeOrder(member, {
      subtotalCents: request.expectedTotalCents,
      coinsSpent: request.expectedCoinsSpent,
      outcome,
    })
    if (expectedStatus < 300) model.orders.at(-1).id = body.id
    return [status, expectedStatus]
  }

  async function changeOrder([orderChoice], actions, updateModel) {
    const order = pickRecent(model.orders, orderChoice, 4)
    let response
    for (const action of actions) {
      response = await owner.post(`/staff/orders/${order.id}/${action}`, {
        prepMinutes: 5,
        reason: 'Drill',
      })
    }
    return [response.status, updateModel(order)]
  }

  return {
    order: (choices) => placeOrder(choices, 'approve', false),
    redeem: (choices) => placeOrder(choices, 'approve', true),
    decline: (choices) => placeOrder(choices, 'decline', choices[2] % 2 === 0),
    timeOut: (choices) => placeOrder(choices, 'timeout', choices[2] % 2 === 0),
    ready: (choices) =>
      changeOrder(choices, ['prepare', 'ready'], (order) =>
        model.markReady(order),
      ),
    cancel: (choices) =>
      changeOrder(choices, ['cancel'], (order) => model.cancelOrder(order)),
    refund: (choices) =>
      changeOrder(choices, ['refund'], (order) => model.refundOrder(order)),

    async gift([senderChoice, recipientChoice, amountChoice]) {
      const sender = pickMember(senderChoice)
      const phones = [
        ...model.members.map(({ phone }) => phone),
        ...unregisteredPhones,
      ]
      const toPhone = pickRecent(phones, recipientChoice, 7)
      const amount = 10 + (amountChoice % 200)
      const { status } = await sendGift(sender.client, { toPhone, amount })
      return [status, model.sendGift(sender, toPhone, amount)]
    },

    async signUp([referrerChoice, referralChoice]) {
      const referrer =
        referralChoice % 2 === 1 ? pickMember(referrerChoice) : undefined
      const phone = unregisteredPhones.shift()
      unregisteredPhones.push(createPhone())
      const client = await signIn(
        server,
        phone,
        referrer?.client.user.referralCode,
      )
      const { status } = await client.patch('/me', {
        pushToken: client.id,
        pushPlatform: 'ios',
      })
      const expectedStatus = model.signUp(phone, referrer)
      model.members.at(-1).client = client
      return [status, expectedStatus]
    },

    async expire([stepChoice]) {
      model.advanceAndSweep(
        CLOCK_STEPS_MINUTES[stepChoice % CLOCK_STEPS_MINUTES.length] * 60_000,
      )
      await server.runDueWork()
      return []
    },
  }
}
