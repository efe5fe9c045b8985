import { useTranslation } from 'react-i18next'

import { LoadFailure } from '@/components/ui/load-failure'
import { Panel } from '@/components/ui/panel'
import { SignInPrompt } from '@/components/ui/sign-in-prompt'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { useIsSignedIn } from '@/stores/session.store'

import { ProgressRing } from './progress-ring'

interface Props {
  error: unknown
  onRetry(): unknown
}

/** The guest, error or loading state of order tracking. */
export function TrackingFallback({ error, onRetry }: Props) {
  const { t } = useTranslation('tracking')
  if (!useIsSignedIn()) {
    return (
      <SignInPrompt
        icon="time-outline"
        title={t('guest.title')}
        message={t('guest.message')}
      />
    )
  }
  if (error) return <LoadFailure error={error} onRetry={onRetry} />
  return (
    <SkeletonGroup className="gap-3">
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
    </SkeletonGroup>
  )
}
