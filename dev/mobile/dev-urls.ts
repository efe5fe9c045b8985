declare global {
  /** Set by browser tests, each of which starts a server on its own ports. */
  var secondSteepDevUrls: { apiUrl: string; consoleUrl: string } | undefined
}

// On a phone, @expo/metro-runtime sets `location` to the bundler's address.
const { hostname } = globalThis.location

export const { apiUrl, consoleUrl } = globalThis.secondSteepDevUrls ?? {
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
  consoleUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_CONSOLE_PORT ?? 4001}`,
}
