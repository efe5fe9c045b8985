import type { FastifyInstance } from 'fastify'

import { closeContext, type ServerContext } from './context'
import type { App } from './http/app'
import { startSweeper } from './jobs/sweep'
import { startJobWorker } from './jobs/worker'
import { StartupError } from './startup-error'

export interface ListenAddress {
  host: string
  port: number
}

/** Returns the bound port. `portSetting` is named in the error for a taken one. */
export async function listenOnPort(
  app: Pick<FastifyInstance, 'listen'>,
  address: ListenAddress,
  portSetting: string,
): Promise<number> {
  try {
    return Number(new URL(await app.listen({ ...address })).port)
  } catch (error) {
    if (
      error instanceof Error &&
      'code' in error &&
      error.code === 'EADDRINUSE'
    ) {
      throw new StartupError(
        `Port ${address.port} is in use. Stop the program that holds it, or set ${portSetting} to another port.`,
      )
    }
    throw error
  }
}

/** Listens and starts background work. `close` lets work in flight finish. */
export async function startServer(
  app: App,
  context: ServerContext,
  address: ListenAddress,
) {
  const port = await listenOnPort(app, address, 'PORT')
  const stopJobWorker = startJobWorker(context)
  const stopSweeper = startSweeper(context)
  return {
    port,
    async close() {
      await Promise.all([app.close(), stopSweeper(), stopJobWorker()])
      await closeContext(context)
    },
  }
}
