import {
  type Picture,
  PICTURE_MEDIA_TYPES,
  PICTURE_UNREADABLE_MESSAGE,
} from '@second-steep/domain/contracts/staff/picture'
import sharp, { type Sharp } from 'sharp'

import { describePicture } from '../catalog-cache/describe-picture'
import type { Database } from '../database/database'
import { Refusal } from '../http/refusal'

const DETAIL_SIZE_PX = 1200
const THUMBNAIL_SIZE_PX = 420
const WEBP_OPTIONS = { quality: 84, effort: 2 }

// No input is processed twice, so the operation cache would only hold memory.
sharp.cache(false)

/** sharp writes no metadata unless asked to, which drops the GPS position. */
function encodeSquare(image: Sharp, sizePx: number): Promise<Buffer> {
  return image.clone().resize(sizePx, sizePx).webp(WEBP_OPTIONS).toBuffer()
}

async function getAverageColor(picture: Buffer): Promise<string> {
  const pixel = await sharp(picture).resize(1, 1).raw().toBuffer()
  return `#${pixel.toString('hex').toUpperCase()}`
}

async function renderPicture(file: Buffer) {
  // The default, 'warning', rejects the valid JPEGs of some phone cameras.
  const image = sharp(file, { autoOrient: true, failOn: 'truncated' }).flatten({
    background: 'white',
  })
  const { format, width, height } = await image.metadata()
  if (!PICTURE_MEDIA_TYPES.includes(`image/${format}`)) {
    throw new Error(`Unsupported image format: ${format}`)
  }
  const [detail, thumbnail] = await Promise.all([
    encodeSquare(image, Math.min(DETAIL_SIZE_PX, width, height)),
    encodeSquare(image, Math.min(THUMBNAIL_SIZE_PX, width, height)),
  ])
  return { detail, thumbnail, color: await getAverageColor(thumbnail) }
}

export async function storePicture(
  database: Database,
  file: Buffer,
): Promise<Picture> {
  const picture = await renderPicture(file).catch(() => {
    throw new Refusal('unsupportedPicture', PICTURE_UNREADABLE_MESSAGE)
  })
  const { id } = await database
    .insertInto('pictures')
    .values(picture)
    .returning('id')
    .executeTakeFirstOrThrow()
  return { id, ...describePicture(id, picture.color) }
}
