import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { startDevServer } from '../../../dev/server/start-dev-server'
import { createTestDatabase } from '../../support/test-database'
import { getButton, openBag } from '../support/app-actions'
import { getPayButton, payWithNewCard } from '../support/checkout-actions'
import { test as demoTest, expect } from '../support/fixtures'
import {
  fillFields,
  getGroup,
  openForm,
  saveForm,
} from '../support/form-actions'
import { getColumn, getTicket } from '../support/kitchen-actions'
import { addItemFromMenu } from '../support/menu-actions'
import { signInThroughScreen } from '../support/sign-in-actions'

const OWNER = {
  name: 'Ada Reyes',
  email: 'ada@example.com',
  password: 'a long opening day',
}

async function runCreateOwnerCommand(databaseUrl) {
  const command = promisify(execFile)(
    'npm',
    ['run', 'create-owner', '--', '--name', OWNER.name, '--email', OWNER.email],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  )
  command.child.stdin.end(`${OWNER.password}\n`)
  await command
}

const test = demoTest.extend({
  async emptyDatabase({}, provide) {
    const database = await createTestDatabase()
    await provide(database)
    await database.drop()
  },

  async cafe({ emptyDatabase }, provide) {
    const server = await startDevServer({
      databaseUrl: emptyDatabase.url,
      shouldSeed: false,
      port: 0,
      consolePort: 0,
      backOfficeDirectory: process.env.TEST_BACK_OFFICE_DIRECTORY,
      environment: { DATABASE_POOL_SIZE: '6', LOG_LEVEL: 'error' },
    })
    await provide(server)
    await server.close()
  },
})

function openPage(page, name) {
  return page.getByRole('link', { name }).click()
}

async function addAllDayLocation(page) {
  await getButton(page, 'Set up a location').click()
  const form = await openForm(page, 'Add location')
  await fillFields(form, {
    Name: 'Mill Lane',
    Address: '2 Mill Lane',
    Phone: '(202) 555-0150',
    'Tax rate': '8.875 %',
  })
  const monday = getGroup(form, 'Monday')
  await fillFields(monday, { Opens: '00:00', Closes: '00:00' })
  await getButton(monday, 'Copy to all').click()
  await saveForm(form)
}

async function addItemWithPhoto(page) {
  await openPage(page, 'Menu')
  const form = await openForm(page, 'Add item')
  await fillFields(form, {
    Name: 'Flat White',
    Price: '$4.50',
    'New category': 'Coffee',
  })
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(form, 'Choose photo').click()
  await (await fileChooser).setFiles('dev/demo/pictures/latte.webp')
  await saveForm(form)
}

test('an empty database becomes a cafe that takes its first order', async ({
  page,
  emptyDatabase,
  openApp,
  openBackOffice,
}) => {
  test.slow()
  await runCreateOwnerCommand(emptyDatabase.url)
  const backOffice = await openBackOffice()
  await fillFields(backOffice, { Email: OWNER.email, Password: OWNER.password })
  await getButton(backOffice, 'Sign in').click()
  await addAllDayLocation(backOffice)
  await addItemWithPhoto(backOffice)

  await openApp('/menu')
  await expect(page.locator('img[src*="/pictures/"]').first()).toHaveJSProperty(
    'naturalWidth',
    420,
  )
  await addItemFromMenu(page, 'Flat White')
  await openBag(page)
  await getButton(page, 'Checkout').click()
  await signInThroughScreen(page, '(202) 555-0142')
  await expect(getPayButton(page)).toContainText('$4.90')
  await payWithNewCard(page)

  await openPage(backOffice, 'Kitchen')
  await expect(getTicket(getColumn(backOffice, 'New'), 1)).toContainText(
    'Flat White',
  )
})
