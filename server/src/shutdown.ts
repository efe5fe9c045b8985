import { exitWithError } from './startup-error'

/** On SIGTERM or SIGINT, awaits `close` once and then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0), exitWithError)
    })
  }
}
