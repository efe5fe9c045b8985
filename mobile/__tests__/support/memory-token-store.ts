export function createMemoryTokenStore(initialToken = null) {
  let storedToken = initialToken
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token
    },
    async deleteToken() {
      storedToken = null
    },
  }
}
