import { extname } from 'node:path'

import fastifyStatic from '@fastify/static'

import type { App } from './app'
import { UNLISTED_PUBLIC_ROUTE } from './route-options'

const BASE_PATH = '/backoffice/'

/** Serves the built single-page app in `directory`. */
export async function registerBackOffice(
  app: App,
  directory: string,
): Promise<void> {
  await app.register(fastifyStatic, { root: directory, serve: false })

  for (const url of ['/', '/backoffice']) {
    app.get(url, UNLISTED_PUBLIC_ROUTE, (_request, reply) =>
      reply.redirect(BASE_PATH),
    )
  }

  app.get<{ Params: { '*': string } }>(
    `${BASE_PATH}*`,
    UNLISTED_PUBLIC_ROUTE,
    (request, reply) => {
      const filePath = request.params['*']
      // Vite puts a content hash in the name of each file under assets/.
      if (filePath.startsWith('assets/')) {
        return reply.sendFile(filePath, { maxAge: '1y', immutable: true })
      }
      return reply.sendFile(extname(filePath) ? filePath : 'index.html')
    },
  )
}
