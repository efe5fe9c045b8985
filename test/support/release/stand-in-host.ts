import fastify from 'fastify'

import { createStandIns } from '../../../dev/server/stand-ins/stand-ins'

/** Serves a set of stand-ins on loopback, for remote-adapters.js to call. */
export async function startStandInHost() {
  const standIns = createStandIns()
  const app = fastify({ forceCloseConnections: true })
  app.post('/:adapterName/:methodName', async ({ params, body }) => ({
    result: await standIns[params.adapterName][params.methodName](...body),
  }))
  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  return { standIns, url, close: () => app.close() }
}
