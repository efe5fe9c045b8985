import { SERVER_TIME_HEADER } from '@second-steep/domain/live'
import type { RefusalBody } from '@second-steep/domain/refusal'
import axios, { isAxiosError } from 'axios'

import { syncServerClock } from '../lib/server-clock'

const REQUEST_TIMEOUT_MS = 15_000

export const api = axios.create({ timeout: REQUEST_TIMEOUT_MS })

api.interceptors.response.use((response) => {
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER]
  if (typeof serverTime === 'string') syncServerClock(serverTime)
  return response
})

export async function fetchJson<Body>(
  path: string,
  params?: object,
): Promise<Body> {
  const response = await api.get<Body>(path, { params })
  return response.data
}

/** Returns null when `error` is not a refusal sent by the API. */
export function getRefusal(error: unknown): RefusalBody | null {
  if (!isAxiosError<RefusalBody | undefined>(error)) return null
  const body = error.response?.data
  return body?.code ? body : null
}

export function getErrorMessage(error: unknown): string {
  const refusal = getRefusal(error)
  if (refusal) return refusal.message
  return isAxiosError(error)
    ? "We can't reach the server. Check the connection and try again."
    : 'Something went wrong. Try again.'
}
