import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { exitWithError, StartupError } from '../../../server/src/startup-error'

function findChromiumOnPath() {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => [
      join(directory, 'chromium'),
      join(directory, 'chromium-browser'),
    ])
    .find((path) => existsSync(path))
}

export function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath()
  if (!executablePath) {
    exitWithError(
      new StartupError(
        'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
      ),
    )
  }
  return { executablePath, args: ['--disable-quic'] }
}
