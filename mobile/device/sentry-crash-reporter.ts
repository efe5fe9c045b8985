import * as Sentry from '@sentry/react-native'

import { redactPhones } from '@/lib/redact-phones'
import type { CrashReporter } from '@/services/crash-reporter'

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return JSON.parse(JSON.stringify(event), (_key, value) =>
    typeof value === 'string' ? redactPhones(value) : value,
  )
}

/** Without a `dsn` the SDK is not started, and reports are discarded. */
export function createSentryCrashReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  if (!options.dsn) return { setUserId() {}, reportError() {} }

  Sentry.init({
    ...options,
    sendDefaultPii: false,
    // Breadcrumbs hold console output and tapped labels, and a native crash
    // sends them without calling beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  })
  return {
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
    reportError: (error) => void Sentry.captureException(error),
  }
}
