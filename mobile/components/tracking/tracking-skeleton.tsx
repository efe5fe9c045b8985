import { Panel } from '@/components/ui/panel'
import { SkeletonBlock } from '@/components/ui/skeleton'

import { ProgressRing } from './progress-ring'

export function TrackingSkeleton() {
  return (
    <>
      <Panel className="items-center gap-4 pt-6">
        <ProgressRing fraction={0} />
        <SkeletonBlock className="h-6 w-52 rounded-full" />
        <SkeletonBlock className="h-4 w-40 rounded-full" />
        <SkeletonBlock className="h-2 w-full rounded-full" />
      </Panel>
      <Panel className="gap-3">
        <SkeletonBlock className="h-12 rounded-field" />
        <SkeletonBlock className="h-12 rounded-field" />
      </Panel>
    </>
  )
}
