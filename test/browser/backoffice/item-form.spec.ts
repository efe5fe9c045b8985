import { readFile } from 'node:fs/promises'

import { MAX_PICTURE_BYTES } from '@second-steep/domain/contracts/staff/picture'

import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  fillFields,
  getField,
  getGroup,
  openForm,
  saveForm,
} from '../support/form-actions'

async function openLatteForm(openBackOffice) {
  return openForm(await openBackOffice('owner', 'menu'), 'Edit Latte')
}

test('the owner adds an item in a new category', async ({
  cafe,
  openBackOffice,
}) => {
  const form = await openForm(await openBackOffice('owner', 'menu'), 'Add item')
  await getField(form, 'Category').selectOption('New category…')
  await fillFields(form, {
    'New category': 'Specials',
    Name: 'Sesame Latte',
    Price: '5.9',
  })
  await getField(form, 'Canal Yard').uncheck()
  await getField(getGroup(form, 'Option groups'), 'Milk').check()
  for (const label of ['Free drink', 'Sesame', 'Gluten-free']) {
    await getField(form, label).check()
  }
  await saveForm(form)

  expect(await cafe.findItem('Sesame Latte')).toMatchObject({
    category: 'Specials',
    priceCents: 590,
    locationIds: [(await cafe.findLocation()).id],
    rewardClass: 'drink',
    allergens: ['sesame'],
    diets: ['glutenFree'],
    groups: [{ name: 'Milk' }],
  })
})

test('a price is read as people type it, and nothing else changes', async ({
  cafe,
  openBackOffice,
}) => {
  const latte = await cafe.findItem('Latte')
  const page = await openBackOffice('owner', 'menu')
  for (const [text, priceCents] of [
    ['$4.50', 450],
    ['4,35', 435],
    [' 5 ', 500],
  ]) {
    const form = await openForm(page, 'Edit Latte')
    await fillFields(form, { Price: text })
    await saveForm(form)
    expect(await cafe.findItem('Latte')).toEqual({ ...latte, priceCents })
  }
})

test('a price that needs rounding is refused beside its field', async ({
  openBackOffice,
}) => {
  const form = await openLatteForm(openBackOffice)
  await fillFields(form, { Price: '4.505' })
  await getButton(form, 'Save item').click()

  await expect(getField(form, 'Price')).toHaveAccessibleDescription(
    /such as 4\.50/,
  )
})

test('a stale form is refused, then saved with both edits', async ({
  cafe,
  openBackOffice,
}) => {
  const { id } = await cafe.findItem('Latte')
  const form = await openLatteForm(openBackOffice)
  await fillFields(form, { Description: 'Smooth and mild' })
  await cafe.owner.patch(`/staff/items/${id}`, {
    priceCents: 520,
    allergens: ['soy'],
  })
  await getButton(form, 'Save item').click()
  await expect(form.getByRole('alert')).toContainText("your edit wasn't saved")

  await getButton(form, 'Load their changes').click()
  await expect(getField(form, 'Price')).toHaveValue('5.20')
  await getField(form, 'Egg').check()
  await saveForm(form)

  expect(await cafe.findItem('Latte')).toMatchObject({
    description: 'Smooth and mild',
    priceCents: 520,
    allergens: ['egg', 'soy'],
  })
})

test('a key pressed as the form opens leaves the name as it is', async ({
  openBackOffice,
}) => {
  const form = await openLatteForm(openBackOffice)
  await form.waitFor()
  await form.page().keyboard.type('5')

  await expect(getField(form, 'Name')).toHaveValue('Latte')
})

test('closing an edited form asks first', async ({ openBackOffice }) => {
  const form = await openLatteForm(openBackOffice)
  await fillFields(form, { Name: 'Flat White' })
  await form.press('Escape')
  await getButton(form, 'Keep editing').click()

  await expect(getField(form, 'Name')).toHaveValue('Flat White')
})

test('a save that fails offline can be repeated', async ({
  cafe,
  openBackOffice,
}) => {
  const form = await openLatteForm(openBackOffice)
  await fillFields(form, { Name: 'Flat White' })
  await cafe.setFault('offline')
  await getButton(form, 'Save item').click()
  await expect(form.getByRole('alert')).toContainText("can't reach the server")

  await cafe.setFault('none')
  await saveForm(form)
  expect(await cafe.findItem('Flat White')).toBeDefined()
})

test('a dropped photo replaces the saved one', async ({
  cafe,
  openBackOffice,
}) => {
  const { imageUrl } = await cafe.findItem('Latte')
  const form = await openLatteForm(openBackOffice)
  const dataTransfer = await form.page().evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer()
      transfer.items.add(
        new File([Uint8Array.from(bytes)], 'mocha.webp', {
          type: 'image/webp',
        }),
      )
      return transfer
    },
    [...(await readFile('dev/demo/pictures/mocha.webp'))],
  )
  await form.getByRole('img').dispatchEvent('drop', { dataTransfer })
  await saveForm(form)

  const { imageUrl: newImageUrl } = await cafe.findItem('Latte')
  expect(newImageUrl).toContain('/pictures/')
  expect(newImageUrl).not.toBe(imageUrl)
})

test('the owner removes a photo', async ({ cafe, openBackOffice }) => {
  const form = await openLatteForm(openBackOffice)
  await getButton(form, 'Remove photo').click()
  await saveForm(form)

  expect((await cafe.findItem('Latte')).imageUrl).toBeNull()
})

for (const { name, mimeType, byteCount } of [
  { name: 'IMG_0042.HEIC', mimeType: 'image/heic', byteCount: 100 },
  { name: 'corrupt.jpg', mimeType: 'image/jpeg', byteCount: 100 },
  {
    name: 'oversized.png',
    mimeType: 'image/png',
    byteCount: MAX_PICTURE_BYTES + 1,
  },
]) {
  test(`choosing ${name} names the accepted photos`, async ({
    openBackOffice,
  }) => {
    const form = await openLatteForm(openBackOffice)
    await form
      .locator('input[type=file]')
      .setInputFiles({ name, mimeType, buffer: Buffer.alloc(byteCount) })

    await expect(form.getByRole('alert')).toContainText(
      'JPEG, PNG or WebP photo of up to 15 MB',
    )
  })
}
