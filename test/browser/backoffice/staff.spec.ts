import { STAFF_LOGINS } from '../../../dev/demo/logins'
import { expect, test } from '../support/fixtures'

const ADA = { email: 'ada@example.com', password: 'a long enough password' }

async function signIn(page, { email, password }) {
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await expect(page.getByText("You've been signed out")).toBeHidden()
}

function getBaristaRow(page) {
  return page.getByRole('row', { name: STAFF_LOGINS.barista.name })
}

test('signing in opens the page that was asked for', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice(undefined, 'reports')
  await signIn(page, STAFF_LOGINS.owner)
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible()
})

test('a new barista signs in and sees only their pages', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'staff')
  await page.getByRole('button', { name: 'Add a person' }).click()
  await page.getByLabel('Name').fill('Ada')
  await page.getByLabel('Email').fill(ADA.email)
  await page.getByLabel('New password').fill(ADA.password)
  await page.getByRole('button', { name: 'Add person' }).click()
  await signOut(page)
  await signIn(page, ADA)

  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible()
  await expect(page.getByRole('link')).toHaveText([
    'Kitchen',
    'Counter',
    'Orders',
    'Menu',
  ])
})

test('a reset password signs in', async ({ openBackOffice }) => {
  const page = await openBackOffice('owner', 'staff')
  await getBaristaRow(page)
    .getByRole('button', { name: 'Reset password' })
    .click()
  await page.getByLabel('New password').fill(ADA.password)
  await page.keyboard.press('Enter')
  await signOut(page)
  await signIn(page, { ...STAFF_LOGINS.barista, password: ADA.password })
  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible()
})

test('disabling an account is logged with who did it', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'staff')
  await getBaristaRow(page).getByRole('button', { name: 'Disable' }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Disable' })
    .click()
  await page.getByRole('button', { name: 'Activity log' }).click()
  await expect(
    page.getByRole('row', { name: 'Disabled the account of Theo Marsh' }),
  ).toContainText(STAFF_LOGINS.owner.name)
})

test('an open page returns to sign-in once its account is disabled', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('barista')
  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible()
  const { body: accounts } = await cafe.owner.get('/staff/accounts')
  const { id } = accounts.find(({ role }) => role === 'barista')
  await cafe.owner.patch(`/staff/accounts/${id}`, { isDisabled: true })
  await cafe.placeOrder(await cafe.createMember(), [{ name: 'Latte' }])
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
})

const DISMISSALS = {
  Escape: (page) => page.keyboard.press('Escape'),
  "the browser's Back button": (page) => page.evaluate(() => history.back()),
}

for (const [trigger, dismissDialog] of Object.entries(DISMISSALS)) {
  test(`${trigger} asks before discarding typed text`, async ({
    openBackOffice,
  }) => {
    const page = await openBackOffice('owner')
    await page.getByRole('link', { name: 'Staff' }).click()
    await page.getByRole('button', { name: 'Add a person' }).click()
    await page.getByLabel('Name').fill('Ada')
    await dismissDialog(page)
    await page.getByRole('button', { name: 'Keep editing' }).click()
    await expect(page.getByLabel('Name')).toHaveValue('Ada')
  })
}
