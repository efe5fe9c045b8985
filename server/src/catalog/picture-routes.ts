import multipart from '@fastify/multipart'
import { idParamsSchema } from '@second-steep/domain/contracts/common'
import {
  MAX_PICTURE_BYTES,
  PICTURE_TOO_LARGE_MESSAGE,
  PICTURE_UNREADABLE_MESSAGE,
  pictureSchema,
} from '@second-steep/domain/contracts/staff/picture'
import type { FastifyRequest } from 'fastify'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'
import { storePicture } from './pictures'
import { requireRecord } from './records'

/** The multipart parser reports a malformed body as an error without a status. */
function throwUnreadableUpload(): never {
  throw new Refusal('unsupportedPicture', PICTURE_UNREADABLE_MESSAGE)
}

async function readUpload(
  request: Pick<FastifyRequest, 'file'>,
): Promise<Buffer> {
  const upload = await request.file().catch(throwUnreadableUpload)
  if (!upload) throwUnreadableUpload()
  const file = await upload.toBuffer().catch(throwUnreadableUpload)
  if (upload.file.truncated) {
    throw new Refusal('pictureTooLarge', PICTURE_TOO_LARGE_MESSAGE)
  }
  return file
}

export async function registerPictureRoutes(
  app: App,
  { database }: ServerContext,
): Promise<void> {
  app.get(
    '/pictures/:id/:size.webp',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get a menu picture',
        params: idParamsSchema.extend({
          size: z.enum(['detail', 'thumbnail']),
        }),
      },
    },
    async ({ params }, reply) => {
      const picture = await database
        .selectFrom('pictures')
        .select(params.size)
        .where('id', '=', params.id)
        .executeTakeFirst()
      const content = requireRecord(picture, 'picture')[params.size]
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(content)
    },
  )

  // A scope of its own, so that no other route accepts a multipart body.
  await app.register(async (uploadScope: App) => {
    await uploadScope.register(multipart, {
      limits: { fileSize: MAX_PICTURE_BYTES, files: 1 },
      throwFileSizeLimit: false,
    })
    uploadScope.post(
      '/staff/pictures',
      {
        schema: {
          summary: "Upload a photo, to use as an item's pictureId",
          consumes: ['multipart/form-data'],
          response: { 201: pictureSchema },
        },
      },
      async (request, reply) => {
        const picture = await storePicture(database, await readUpload(request))
        return reply.status(201).send(picture)
      },
    )
  })
}
