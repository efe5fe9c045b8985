import { negotiate } from '@fastify/accept-negotiator'
import { locationSchema } from '@second-steep/domain/contracts/location'
import {
  menuQuerySchema,
  menuSchema,
} from '@second-steep/domain/contracts/menu'
import { rewardSchema } from '@second-steep/domain/contracts/reward'
import type { FastifyReply } from 'fastify'
import * as z from 'zod'

import { listLocations, type LocationSnapshot } from '../catalog-cache/snapshot'
import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { requireRecord } from './records'

/** Fastify sends a Buffer as it is, skipping the response schema. */
function sendMenu(
  reply: FastifyReply,
  { menuJson, gzippedMenuJson, menuEtag }: LocationSnapshot,
) {
  const { headers } = reply.request
  // The tag is weak, because both encodings share it.
  reply.headers({
    etag: `W/${menuEtag}`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
  })
  // A substring match also covers a list of tags.
  if (headers['if-none-match']?.includes(menuEtag)) {
    return reply.status(304).send()
  }
  reply.type('application/json; charset=utf-8')
  return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(gzippedMenuJson)
    : reply.send(menuJson)
}

export function registerPublicCatalogRoutes(
  app: App,
  { catalog, clock }: ServerContext,
): void {
  app.get(
    '/locations',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List the locations',
        response: { 200: z.array(locationSchema) },
      },
    },
    async () => listLocations(await catalog.getSnapshot(), clock.now()),
  )

  app.get(
    '/menu',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get a location's menu; 304 for a matching If-None-Match",
        querystring: menuQuerySchema,
        response: { 200: menuSchema },
      },
    },
    async ({ query }, reply) => {
      const { locations } = await catalog.getSnapshot()
      return sendMenu(
        reply,
        requireRecord(locations.get(query.locationId), 'location'),
      )
    },
  )

  app.get(
    '/rewards',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List the rewards',
        response: { 200: z.array(rewardSchema) },
      },
    },
    async () => (await catalog.getSnapshot()).rewards,
  )
}
