import { randomUUID } from 'node:crypto'

import { MAX_PICTURE_BYTES } from '@second-steep/domain/contracts/staff/picture'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { startCatalogServer } from './catalog-fixture'

const ACCEPTED_TEXT = 'JPEG, PNG or WebP photo of up to 15 MB'

const { guest, owner, createItem, findMenuItem } = await startCatalogServer()
const jpeg = await createImage(600, 400).jpeg().toBuffer()

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } })
}

function uploadFile(content) {
  const form = new FormData()
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'IMG_1.JPG')
  return owner.post('/staff/pictures', form)
}

async function fetchImage(url) {
  return sharp((await guest.get(url)).body)
}

async function getStrongestChannel(image, left, top) {
  const pixel = [
    ...(await image
      .clone()
      .extract({ left, top, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ]
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))]
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo is stored in two square sizes',
  async (format) => {
    const { body } = await uploadFile(
      await createImage(2000, 1500).toFormat(format).toBuffer(),
    )
    expect(await (await fetchImage(body.imageUrl)).metadata()).toMatchObject({
      width: 1200,
      height: 1200,
    })
    expect(
      await (await fetchImage(body.thumbnailUrl)).metadata(),
    ).toMatchObject({ width: 420, height: 420 })
  },
)

test('the EXIF orientation is applied to the pixels', async () => {
  const redAboveBlue = createImage(100, 50).extend({
    bottom: 50,
    background: 'blue',
  })
  const quarterTurnClockwise = { orientation: 6 }
  const { body } = await uploadFile(
    await redAboveBlue.withMetadata(quarterTurnClockwise).jpeg().toBuffer(),
  )
  const image = await fetchImage(body.imageUrl)
  expect(await getStrongestChannel(image, 10, 10)).toBe('blue')
  expect(await getStrongestChannel(image, 90, 90)).toBe('red')
})

test('the GPS position is removed', async () => {
  const photo = await createImage(100, 100)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 39/1 9/1' } })
    .jpeg()
    .toBuffer()
  expect(await sharp(photo).metadata()).toHaveProperty('exif')
  const { body } = await uploadFile(photo)
  for (const url of [body.imageUrl, body.thumbnailUrl]) {
    expect(await (await fetchImage(url)).metadata()).not.toHaveProperty('exif')
  }
})

test.each([
  ['transparent', createImage(50, 50, 'transparent').png(), /^#(F.){3}$/],
  [
    'greyscale',
    createImage(50, 50, 'black').toColourspace('b-w').jpeg(),
    /^#(0.){3}$/,
  ],
  ['16-bit', createImage(50, 50).toColourspace('rgb16').png(), /^#F.0.0.$/],
  [
    'CMYK',
    createImage(50, 50, 'white').toColourspace('cmyk').jpeg(),
    /^#(F.){3}$/,
  ],
])(
  'a %s image gets its placeholder colour',
  async (_kind, image, expectedColor) => {
    expect((await uploadFile(await image.toBuffer())).body.imageColor).toMatch(
      expectedColor,
    )
  },
)

test('a picture is served to guests as immutable', async () => {
  const { body } = await uploadFile(jpeg)
  expect((await guest.get(body.thumbnailUrl)).headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  })
})

test('a missing picture is not cached', async () => {
  const response = await guest.get(`/pictures/${randomUUID()}/detail.webp`)
  expect(response.status).toBe(404)
  expect(response.headers['cache-control'] ?? '').not.toContain('max-age')
})

test("the menu links to an item's picture", async () => {
  const { id: pictureId, ...pictureFields } = (await uploadFile(jpeg)).body
  expect(await findMenuItem(await createItem({ pictureId }))).toMatchObject(
    pictureFields,
  )
})

test('a picture removed from its item stays available to past orders', async () => {
  const item = await createItem({ pictureId: (await uploadFile(jpeg)).body.id })
  await owner.patch(`/staff/items/${item.id}`, { pictureId: null })
  expect((await findMenuItem(item)).imageUrl).toBeNull()
  expect((await guest.get(item.thumbnailUrl)).status).toBe(200)
})

test.each([
  ['a GIF', await createImage(50, 50).gif().toBuffer()],
  ['a HEIF', await createImage(50, 50).avif().toBuffer()],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a text', 'Latte, 4.50'],
  ['an empty', ''],
  ['a truncated', jpeg.subarray(0, jpeg.length / 2)],
])('%s file is refused with the accepted formats', async (_kind, content) => {
  expect(await uploadFile(content)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(ACCEPTED_TEXT) },
  })
})

test('a request without a file is refused with the accepted formats', async () => {
  expect((await owner.post('/staff/pictures', {})).body.message).toContain(
    ACCEPTED_TEXT,
  )
})

test.each([
  ['has no boundary', ''],
  ['ends inside its file', '; boundary=a'],
])('a multipart body that %s is refused', async (_fault, parameters) => {
  const body = Buffer.from(
    '--a\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  )
  const response = await owner.post('/staff/pictures', body, {
    'content-type': `multipart/form-data${parameters}`,
  })
  expect(response.body.code).toBe('unsupportedPicture')
})

test('a 15 MB JPEG with trailing data, like a motion photo, is accepted', async () => {
  expect(
    (await uploadFile(Buffer.concat([jpeg], MAX_PICTURE_BYTES))).status,
  ).toBe(201)
})

test('a file over 15 MB is refused with the limit', async () => {
  expect(
    await uploadFile(Buffer.concat([jpeg], MAX_PICTURE_BYTES + 1)),
  ).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(ACCEPTED_TEXT) },
  })
})
