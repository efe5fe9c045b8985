import { useIsFocused } from '@react-navigation/native'

import { useMember } from '@/hooks/member/use-member'
import { useIsLive } from '@/hooks/sync/use-live-updates'
import { usePushPermission } from '@/hooks/sync/use-push-permission'

const POLL_INTERVAL_MS = 30_000

/** A visible order is polled unless both the live connection and push work. */
export function useOrderPollInterval(): number | undefined {
  const isFocused = useIsFocused()
  const isLive = useIsLive()
  const { permission } = usePushPermission()
  const { data: user } = useMember()
  const receivesPush =
    permission === 'granted' &&
    user?.notificationsEnabled &&
    user.pushToken !== null
  return isFocused && !(isLive && receivesPush) ? POLL_INTERVAL_MS : undefined
}
