import swagger from '@fastify/swagger'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import * as z from 'zod'

import { getRouteAccess } from './access/guards'
import { STAFF_COOKIE_NAME } from './access/staff-sessions'
import type { App } from './http/app'
import { UNLISTED_PUBLIC_ROUTE } from './http/route-options'

const refusalSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.unknown().optional(),
  })
  .describe('A refusal; `message` can be shown to the user')

/** Describes the routes registered after it, at `/openapi.json`. */
export async function registerOpenApi(app: App): Promise<void> {
  const staffCookie = {
    type: 'apiKey',
    in: 'cookie',
    name: STAFF_COOKIE_NAME,
  } as const
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Second Steep API', version: '1.0.0' },
      components: {
        securitySchemes: {
          member: { type: 'http', scheme: 'bearer' },
          barista: staffCookie,
          owner: staffCookie,
        },
      },
    },
    transform(document) {
      const { schema, url, route } = document
      const access = getRouteAccess(url, route.config)
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: access === 'public' ? [] : [{ [access]: [] }],
          response: Object.assign({ '4XX': refusalSchema }, schema?.response),
        },
      })
    },
  })

  app.get('/openapi.json', UNLISTED_PUBLIC_ROUTE, async () => app.swagger())
}
