// Restates the rules without importing them, so that it can disagree.

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const GIFT_LIFETIME_MS = 90 * 24 * HOUR_MS

function earnCoins(member, coins) {
  member.coinBalance += coins
  member.lifetimeCoins += coins
}

/** Each operation updates the model and returns the expected HTTP status. */
export class CafeModel {
  nowMs = Date.parse('2030-01-01T12:00Z')
  members = []
  orders = []
  heldGifts = []

  placeOrder(member, { subtotalCents, coinsSpent, outcome }) {
    if (coinsSpent > 0 && coinsSpent > member.coinBalance) return 409
    if (outcome === 'decline') return 402

    const baseCoins = Math.floor(subtotalCents / 10)
    const isPending = outcome === 'timeout'
    member.coinBalance -= coinsSpent
    this.orders.push({
      member,
      subtotalCents,
      coinsSpent,
      coinsEarned:
        member.lifetimeCoins >= 3000 ? Math.floor(baseCoins * 1.5) : baseCoins,
      status: isPending ? 'pendingPayment' : 'paid',
      deadlineMs: this.nowMs + (isPending ? 5 * MINUTE_MS : HOUR_MS),
    })
    return isPending ? 202 : 201
  }

  markReady(order) {
    if (order.status !== 'paid') return 409
    Object.assign(order, { status: 'ready', deadlineMs: this.nowMs + HOUR_MS })
    const { member } = order
    earnCoins(member, order.coinsEarned)
    if (member.unrewardedReferrer && order.subtotalCents > 0) {
      earnCoins(member, 100)
      earnCoins(member.unrewardedReferrer, 100)
      member.unrewardedReferrer = undefined
    }
    return 200
  }

  cancelOrder(order) {
    if (!['pendingPayment', 'paid'].includes(order.status)) return 409
    order.status = 'cancelled'
    order.member.coinBalance += order.coinsSpent
    return 200
  }

  refundOrder(order) {
    if (!['ready', 'completed'].includes(order.status) || order.isRefunded)
      return 409
    order.isRefunded = true
    order.member.coinBalance += order.coinsSpent
    earnCoins(order.member, -order.coinsEarned)
    return 200
  }

  sendGift(sender, toPhone, amount) {
    const day = new Date(this.nowMs).toLocaleDateString('en', {
      timeZone: 'America/New_York',
    })
    if (toPhone === sender.phone) return 400
    if (amount > sender.coinBalance) return 409
    if (sender.giftDays.filter((giftDay) => giftDay === day).length >= 5)
      return 429

    sender.giftDays.push(day)
    sender.coinBalance -= amount
    const recipient = this.members.find(({ phone }) => phone === toPhone)
    if (recipient) recipient.coinBalance += amount
    else
      this.heldGifts.push({
        sender,
        toPhone,
        amount,
        deadlineMs: this.nowMs + GIFT_LIFETIME_MS,
      })
    return 201
  }

  signUp(phone, unrewardedReferrer) {
    const member = {
      phone,
      unrewardedReferrer,
      coinBalance: 0,
      lifetimeCoins: 0,
      giftDays: [],
    }
    this.members.push(member)
    for (const gift of this.#takeHeldGifts(
      ({ toPhone }) => toPhone === phone,
    )) {
      member.coinBalance += gift.amount
    }
    return 200
  }

  advanceAndSweep(milliseconds) {
    this.nowMs += milliseconds
    for (const order of this.orders) {
      const isDue = order.deadlineMs <= this.nowMs
      if (isDue && order.status === 'ready') order.status = 'completed'
      else if (isDue) this.cancelOrder(order)
      else if (order.status === 'pendingPayment') {
        Object.assign(order, {
          status: 'paid',
          deadlineMs: this.nowMs + HOUR_MS,
        })
      }
    }
    for (const gift of this.#takeHeldGifts(
      ({ deadlineMs }) => deadlineMs <= this.nowMs,
    )) {
      gift.sender.coinBalance += gift.amount
    }
  }

  #takeHeldGifts(isMatch) {
    const matchingGifts = this.heldGifts.filter(isMatch)
    this.heldGifts = this.heldGifts.filter((gift) => !isMatch(gift))
    return matchingGifts
  }
}
