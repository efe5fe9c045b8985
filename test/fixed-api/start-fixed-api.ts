import { readFileSync } from 'node:fs'

import cors from '@fastify/cors'
import fastify from 'fastify'

export const RESPONSES = JSON.parse(
  readFileSync(new URL('responses.json', import.meta.url), 'utf8'),
)

const ROUTES = [
  ['GET', '/health', 204],
  ['GET', '/cafe', 200, RESPONSES.cafe],
  ['GET', '/locations', 200, RESPONSES.locations],
  ['GET', '/menu', 200, RESPONSES.menu],
  ['GET', '/rewards', 200, RESPONSES.rewards],
  ['GET', '/me', 200, RESPONSES.user],
  ['GET', '/me/cards', 200, []],
  ['GET', '/orders', 200, { items: [RESPONSES.order], nextCursor: null }],
  ['GET', '/orders/:id', 200, RESPONSES.order],
  ['POST', '/orders', 201, RESPONSES.order],
  ['POST', '/gifts', 201, RESPONSES.gift],
]

const CONFLICT = { code: 'lineUnavailable', message: 'Latte is sold out.' }
const NOT_FOUND = { code: 'notFound', message: "We couldn't find that." }

/** Serves fixed JSON in place of the API, without a database. */
export async function startFixedApi() {
  const faultsByRoute = new Map()
  const app = fastify({ forceCloseConnections: true })
  await app.register(cors)
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(NOT_FOUND))

  for (const [method, url, status, body] of ROUTES) {
    app.route({
      method,
      url,
      handler(_request, reply) {
        const fault = faultsByRoute.get(`${method} ${url}`)
        if (fault === 'timeout') reply.hijack()
        else if (fault === 'conflict') reply.status(409).send(CONFLICT)
        else reply.status(status).send(body)
      },
    })
  }

  return {
    apiUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
    /** `route` is such as "POST /orders"; `fault` is "timeout", "conflict" or "none". */
    setFault: (route, fault) => faultsByRoute.set(route, fault),
    close: () => app.close(),
  }
}
