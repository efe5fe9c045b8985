import { getBalance } from '../../support/membership'
import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  fillFields,
  getField,
  openForm,
  saveForm,
} from '../support/form-actions'

/** Submits `form`. The server handles the request, but its response is dropped. */
async function submitWithLostResponse(form, urlPattern) {
  await form.page().route(urlPattern, async (route) => {
    await route.fetch()
    await route.abort()
  })
  await form.locator('[type=submit]').click()
  await expect(form.getByRole('alert')).toContainText("can't reach the server")
  await form.page().unrouteAll({ behavior: 'wait' })
}

test.describe('a new item whose response was lost', () => {
  let form

  test.beforeEach(async ({ openBackOffice }) => {
    form = await openForm(await openBackOffice('owner', 'menu'), 'Add item')
    await fillFields(form, { Name: 'Cortado', Price: '4.20' })
    await getField(form, 'Category').selectOption('Coffee')
    await submitWithLostResponse(form, '**/staff/items')
  })

  async function listCortadoPrices(cafe) {
    const { items } = (await cafe.owner.get('/staff/menu')).body
    return items
      .filter(({ name }) => name === 'Cortado')
      .map(({ priceCents }) => priceCents)
  }

  test('exists once after a second save', async ({ cafe }) => {
    await saveForm(form)
    expect(await listCortadoPrices(cafe)).toEqual([420])
  })

  test('takes the edits made before a second save', async ({ cafe }) => {
    await fillFields(form, { Price: '4.40' })
    await saveForm(form)
    expect(await listCortadoPrices(cafe)).toEqual([440])
  })
})

test.describe('an adjustment whose response was lost', () => {
  let form, member

  test.beforeEach(async ({ cafe, openBackOffice }) => {
    member = await cafe.createMember()
    const page = await openBackOffice('owner', 'counter')
    await page.getByRole('textbox').fill(member.memberCode)
    await getButton(page, 'Find').click()
    form = await openForm(page, 'Adjust coins')
    await fillFields(form, { Change: '50', Reason: 'A long wait' })
    await submitWithLostResponse(form, '**/adjustments')
  })

  test('applies once after a second attempt', async () => {
    await getButton(form, 'Adjust coins').click()
    await expect(form).toBeHidden()
    expect(await getBalance(member)).toBe(50)
  })

  test('is reported when a second attempt has another amount', async () => {
    await fillFields(form, { Change: '80' })
    await getButton(form, 'Adjust coins').click()
    await expect(form.getByRole('alert')).toContainText(
      'earlier attempt went through',
    )
    expect(await getBalance(member)).toBe(50)
  })
})

test('a new person whose response was lost is listed once', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'staff')
  const form = await openForm(page, 'Add a person')
  await fillFields(form, {
    Name: 'Ada Park',
    Email: 'ada@example.com',
    'New password': 'a long enough password',
  })
  await submitWithLostResponse(form, '**/staff/accounts')
  await getButton(form, 'Add person').click()

  await expect(page.getByRole('row', { name: 'Ada Park' })).toHaveCount(1)
})
