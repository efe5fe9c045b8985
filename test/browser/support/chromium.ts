import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { exitWithError, StartupError } from '../../../server/src/startup-error'

const DISABLED_FEATURES = [
  // These load two hidden pages in every context, for about 1 s of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so its entries that affect navigation
  // or make background requests are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
]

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
  return {
    executablePath,
    args: ['--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
  }
}
