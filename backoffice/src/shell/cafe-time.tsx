import { formatDateTime } from '../lib/dates'
import { useShell } from './shell-context'

/** Shows `timestamp` in the cafe's time zone, wherever the device is. */
export function CafeTime({ timestamp }: { timestamp: string }) {
  const { timeZone } = useShell().cafe
  return (
    <time dateTime={timestamp} className="whitespace-nowrap">
      {formatDateTime(timestamp, timeZone)}
    </time>
  )
}
