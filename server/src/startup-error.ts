/** A failure whose `message` tells the operator the fix; printed without a stack. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
