import type { PushChannel } from '@/services/push-channel'

export const pushChannel: PushChannel = {
  platform: 'web',
  getPermission: async () => 'denied',
  register: async () => null,
  onMessage: () => () => undefined,
  unregister: async () => undefined,
}
