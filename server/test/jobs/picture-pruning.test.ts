import sharp from 'sharp'
import { expect, test } from 'vitest'

import {
  createLine,
  createTestCafe,
  getSuccessBody,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { DAY_MS } from '../../src/time'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)
const png = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .png()
  .toBuffer()

async function uploadPicture() {
  const form = new FormData()
  form.append('file', new Blob([png]), 'photo.png')
  return getSuccessBody(await owner.post('/staff/pictures', form))
}

async function createPicturedItem() {
  const { id: pictureId } = await uploadPicture()
  return cafe.createItem({ name: 'Cortado', priceCents: 400, pictureId })
}

async function removePicture({ id }) {
  getSuccessBody(await owner.patch(`/staff/items/${id}`, { pictureId: null }))
}

/** Sweeps at the start and at the end of the period. */
async function getStatusAfterDays(dayCount, { thumbnailUrl }) {
  await server.runDueWork()
  server.clock.advanceTime(dayCount * DAY_MS)
  await server.runDueWork()
  return (await server.guest.get(thumbnailUrl)).status
}

test.each([
  [29, 200],
  [31, 404],
])('an upload unused for %i days answers %i', async (dayCount, status) => {
  expect(await getStatusAfterDays(dayCount, await uploadPicture())).toBe(status)
})

test.each([
  [29, 200],
  [31, 404],
])(
  'a picture removed from its item %i days ago answers %i',
  async (dayCount, status) => {
    const item = await createPicturedItem()
    await getStatusAfterDays(100, item)

    await removePicture(item)

    expect(await getStatusAfterDays(dayCount, item)).toBe(status)
  },
)

test("an archived item's picture is kept", async () => {
  const item = await createPicturedItem()
  getSuccessBody(await owner.delete(`/staff/items/${item.id}`))

  expect(await getStatusAfterDays(31, item)).toBe(200)
})

test('a picture that only a past order shows is kept', async () => {
  const item = await createPicturedItem()
  const order = await cafe.placeOrder(await server.createMember(), [
    createLine(cafe.items.latte),
    createLine(item),
  ])

  await removePicture(item)

  expect(await getStatusAfterDays(31, order.lines[1])).toBe(200)
})
