import type { ServerContext } from './context'
import type { App } from './http/app'

/** Does everything of one kind that is due by `context.clock`. */
type SweepStep = (context: ServerContext) => Promise<void>

export interface Feature {
  routes: ((app: App, context: ServerContext) => void | Promise<void>)[]
  /** Every process runs these, so each must be safe to run concurrently. */
  sweepSteps: SweepStep[]
}
