import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'

import { exitWithError, StartupError } from '../server/src/startup-error'

const BUNDLER_POLL_INTERVAL_MS = 250
const PROGRESS_INTERVAL_MS = 5000

interface FrontEnd {
  name: string
  directory: string
  command: string
  args: string[]
  environment: Record<string, string>
}

/** Starts a bundler that lives exactly as long as this process. */
export function spawnFrontEnd(frontEnd: FrontEnd) {
  const child = spawn(frontEnd.command, frontEnd.args, {
    cwd: frontEnd.directory,
    env: { ...process.env, ...frontEnd.environment },
    stdio: ['pipe', 'inherit', 'inherit'],
  })
  process.on('exit', () => child.kill())
  child.on('exit', (exitCode) => {
    // Codes above 128 report a signal, such as the SIGINT of Ctrl-C.
    if (exitCode && exitCode <= 128) {
      exitWithError(
        new StartupError(`${frontEnd.name} exited with code ${exitCode}.`),
      )
    }
  })
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null)
    if (response) return response
    await sleep(BUNDLER_POLL_INTERVAL_MS)
  }
}

/** Requests the app's bundle, so that the first page load does not wait. */
export async function buildFirstBundle(appUrl: string) {
  console.log('Bundling the app. The first run takes up to a minute or two.')
  const startMs = Date.now()
  const progressTimer = setInterval(
    () =>
      console.log(`  bundling, ${Math.round((Date.now() - startMs) / 1000)} s`),
    PROGRESS_INTERVAL_MS,
  )

  const html = await (await fetchWhenListening(appUrl)).text()
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]
  const response = await fetch(`${appUrl}${bundlePath}`)
  await response.arrayBuffer()
  clearInterval(progressTimer)
  if (!response.ok) {
    throw new StartupError('The app failed to bundle. Its error is above.')
  }
}
