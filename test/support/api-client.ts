import { once } from 'node:events'

import { WebSocket } from 'ws'

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer())
  const contentType = response.headers.get('content-type') ?? ''
  if (bytes.length === 0) return undefined
  if (contentType.includes('json')) return JSON.parse(bytes.toString())
  return contentType.startsWith('text/') ? bytes.toString() : bytes
}

/**
 * An HTTP client whose calls resolve to `{ status, headers, body }`. A request
 * body is sent as JSON unless it is a Buffer or FormData.
 */
export function createApiClient(baseUrl, defaultHeaders = {}) {
  async function request(method, path, body?, headers = {}) {
    const isJson =
      body !== undefined &&
      !Buffer.isBuffer(body) &&
      !(body instanceof FormData)
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    })
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await readBody(response),
    }
  }

  /** Resolves after the first message; `messages` collects all of them. */
  async function connectLive(path = '/live') {
    const socket = new WebSocket(baseUrl + path, { headers: defaultHeaders })
    const token = defaultHeaders.authorization?.replace('Bearer ', '') ?? null
    const messages = []
    socket.on('open', () => socket.send(JSON.stringify({ token })))
    socket.on('message', (data) => messages.push(JSON.parse(data.toString())))
    await once(socket, 'message')
    return { messages, close: () => socket.close() }
  }

  return {
    headers: defaultHeaders,
    request,
    connectLive,
    get: (path, headers?) => request('GET', path, undefined, headers),
    post: (path, body?, headers?) => request('POST', path, body, headers),
    put: (path, body?, headers?) => request('PUT', path, body, headers),
    patch: (path, body?, headers?) => request('PATCH', path, body, headers),
    delete: (path, headers?) => request('DELETE', path, undefined, headers),
  }
}
