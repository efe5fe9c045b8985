import * as z from 'zod'

import { idSchema } from '../common'

const MAX_PICTURE_MEGABYTES = 15

export const MAX_PICTURE_BYTES = MAX_PICTURE_MEGABYTES * 1024 * 1024
export const PICTURE_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp']
export const PICTURE_REQUIREMENTS = `Use a JPEG, PNG or WebP photo of up to ${MAX_PICTURE_MEGABYTES} MB.`
export const PICTURE_UNREADABLE_MESSAGE = `We couldn't read that file as a photo. ${PICTURE_REQUIREMENTS}`
export const PICTURE_TOO_LARGE_MESSAGE = `That file is too large. ${PICTURE_REQUIREMENTS}`

export const pictureSchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  imageColor: z.string(),
})
export type Picture = z.infer<typeof pictureSchema>
