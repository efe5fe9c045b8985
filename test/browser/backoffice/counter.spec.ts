import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'

let member
let counter

test.beforeEach(async ({ cafe, openBackOffice }) => {
  member = await cafe.createMember({
    name: 'Priya',
    phone: '+12025550123',
    coinBalance: 120,
  })
  counter = await openBackOffice('owner', 'counter')
  await expect(counter.getByText('Ready to scan')).toBeVisible()
})

/** A scanner types the code and presses Enter, wherever the focus is. */
function scanBarcode(memberCode) {
  return counter.keyboard.type(`${memberCode}\n`)
}

function getMemberCard() {
  return counter.getByRole('region', { name: 'Member' })
}

async function submitPurchase(amount, receiptNumber) {
  await counter.getByLabel('Amount').fill(amount)
  await counter.getByLabel('Receipt number').fill(receiptNumber)
  await counter.keyboard.press('Enter')
}

test('a scan works when the field does not have the focus', async () => {
  await counter.getByRole('heading', { name: 'Counter' }).click()
  await scanBarcode(member.memberCode)
  await expect(getMemberCard()).toContainText('Priya')
})

test('a typed phone number finds the member', async () => {
  await counter.getByRole('textbox').fill('(202) 555-0123')
  await counter.getByRole('button', { name: 'Find' }).click()
  await expect(getMemberCard()).toContainText('120 coins')
})

test('a failed scan clears the previous member', async () => {
  await scanBarcode(member.memberCode)
  await expect(getMemberCard()).toBeVisible()
  await scanBarcode('000000000000')
  await expect(counter.getByText('No member found')).toBeVisible()
  await expect(getMemberCard()).toBeHidden()
})

test('a till purchase adds coins', async () => {
  await scanBarcode(member.memberCode)
  await submitPurchase('$12,40', '1042')
  await expect(
    counter.getByText('Added 124 coins for receipt 1042'),
  ).toBeVisible()
  await expect(getMemberCard()).toContainText('244 coins')
})

test('a repeated receipt is refused and keeps what was typed', async () => {
  await scanBarcode(member.memberCode)
  await submitPurchase('12.40', '1042')
  await expect(counter.getByText('Added 124 coins')).toBeVisible()
  await submitPurchase('5', '#01042')
  await expect(counter.getByRole('alert')).toContainText(
    'Receipt 1042 has already earned coins',
  )
  await expect(counter.getByLabel('Amount')).toHaveValue('5')
})

test('the next member can be scanned straight after a purchase', async ({
  cafe,
}) => {
  const nextMember = await cafe.createMember({ name: 'Wen' })
  await scanBarcode(member.memberCode)
  await submitPurchase('12.40', '1042')
  await expect(counter.getByText('Added 124 coins')).toBeVisible()
  await scanBarcode(nextMember.memberCode)
  await expect(getMemberCard()).toContainText('Wen')
})

test('a ready order can be handed over', async ({ cafe }) => {
  const order = await cafe.placeOrder(member, [{ name: 'Latte' }])
  await scanBarcode(member.memberCode)
  await advanceOrderToReady(cafe, order)
  await counter.getByRole('button', { name: 'Hand over' }).click()
  await expect(counter.getByText('Nothing is being made')).toBeVisible()
})

test('an owner can take coins away, with a reason', async () => {
  await scanBarcode(member.memberCode)
  await counter.getByRole('button', { name: 'Adjust coins' }).click()
  await counter.getByLabel('Change').fill('-20')
  await counter.getByLabel('Reason').fill('Credited twice')
  await counter.keyboard.press('Enter')
  await expect(getMemberCard()).toContainText('100 coins')
})

test("All their orders lists only the member's", async ({ cafe }) => {
  await cafe.placeOrder(member, [{ name: 'Latte' }])
  await scanBarcode(member.memberCode)
  await counter.getByRole('button', { name: 'All their orders' }).click()

  await expect(
    counter.getByRole('button', { name: 'Only Priya' }),
  ).toBeVisible()
  await expect(counter.getByRole('button', { name: 'Open order' })).toHaveCount(
    1,
  )
})
