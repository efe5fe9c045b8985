// Chromium itself logs every 4xx response and dropped connection.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/

/** Appends uncaught exceptions and the pages' own console errors to `errors`. */
export function collectConsoleErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack))
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text())
    }
  })
}
