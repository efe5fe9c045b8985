import { SERVER_TIME_HEADER } from '@second-steep/domain/live'
import { onlineManager } from '@tanstack/react-query'
import axios, { type AxiosResponse } from 'axios'

import { useSessionStore } from '@/stores/session.store'

import { toApiProblem } from './problem'
import { syncServerClock } from './server-clock'

const REQUEST_TIMEOUT_MS = 15_000

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

/** Resolves a path from an API response, such as a `thumbnailUrl`. */
export function resolveApiUrl(path: string): string {
  return `${apiClient.defaults.baseURL}${path}`
}

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState()
  return token ? `Bearer ${token}` : undefined
}

function observeResponse(response: AxiosResponse) {
  onlineManager.setOnline(true)

  const serverTime: unknown = response.headers[SERVER_TIME_HEADER]
  if (typeof serverTime === 'string') syncServerClock(serverTime)

  // A late 401 for a previous token must not end the current session.
  if (
    response.status === 401 &&
    response.config.headers.Authorization === getAuthorizationHeader()
  ) {
    useSessionStore.getState().endSession()
  }
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorizationHeader()
  // iOS may label an empty body as a form, which the API would refuse.
  if (config.method === 'post') config.data ??= {}
  return config
})

apiClient.interceptors.response.use(
  (response) => {
    observeResponse(response)
    return response
  },
  (error: unknown) => {
    if (axios.isAxiosError(error) && error.response) {
      observeResponse(error.response)
    } else if (toApiProblem(error).kind === 'offline') {
      onlineManager.setOnline(false)
    }
    throw error
  },
)
