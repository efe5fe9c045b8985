import type { RefusalBody } from '@second-steep/domain/refusal'
import { AxiosError, isAxiosError } from 'axios'
import { t } from 'i18next'

/**
 * Only `refused` (a 4xx from the API) proves that a request had no effect.
 * After any other kind, its outcome is unknown.
 */
export type ApiProblem =
  | ({ kind: 'refused' } & RefusalBody)
  | { kind: 'offline' | 'timeout' | 'unexpected'; message: string }

/** Classifies any thrown value. `message` is always fit to show the user. */
export function toApiProblem(error: unknown): ApiProblem {
  const unexpectedMessage = t('problem.unexpected')
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) {
    return { kind: 'unexpected', message: unexpectedMessage }
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return { kind: 'timeout', message: t('problem.timeout') }
  }
  if (error.code === AxiosError.ERR_NETWORK) {
    return { kind: 'offline', message: t('problem.offline') }
  }

  const { code, message, details } = error.response?.data ?? {}
  if (code && message && error.code === AxiosError.ERR_BAD_REQUEST) {
    return { kind: 'refused', code, message, details }
  }
  return { kind: 'unexpected', message: message ?? unexpectedMessage }
}
