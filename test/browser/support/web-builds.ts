import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import fastifyStatic from '@fastify/static'
import fastify from 'fastify'

import { EXPO_ENVIRONMENT } from '../../../dev/expo-environment'

const runCommand = promisify(execFile)

/** Exports the app's dev entry for the browser, minified. */
export function exportWebApp(outputDirectory: string) {
  return runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: 'dev/mobile',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  )
}

export function buildBackOffice(outputDirectory: string) {
  return runCommand('npx', ['vite', 'build', '--outDir', outputDirectory], {
    cwd: 'backoffice',
  })
}

export async function serveWebApp(directory: string) {
  const server = fastify({ forceCloseConnections: true })
  await server.register(fastifyStatic, { root: directory })
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  return { url, close: () => server.close() }
}
