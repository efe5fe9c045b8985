import type { PushPlatform } from '@second-steep/domain/contracts/user'

export interface PushMessage {
  kind: 'ready' | 'cancelled'
  orderId: string
  /** True when the user tapped the notification. */
  isOpened: boolean
}

export type PushPermission = 'granted' | 'denied' | 'undetermined'

export interface PushChannel {
  platform: PushPlatform
  getPermission(): Promise<PushPermission>
  /** Requests permission if undetermined. Resolves to null without it. */
  register(): Promise<string | null>
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void
  unregister(): Promise<void>
}
