import { useTranslation } from 'react-i18next'

import { LoadFailure } from '@/components/ui/load-failure'
import { SignInPrompt } from '@/components/ui/sign-in-prompt'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { useMember } from '@/hooks/member/use-member'
import { useIsSignedIn } from '@/stores/session.store'

/** The guest, error or loading state of Checkout. */
export function CheckoutFallback() {
  const { t } = useTranslation('checkout')
  const { error, refetch } = useMember()
  if (!useIsSignedIn()) {
    return (
      <SignInPrompt
        icon="lock-closed-outline"
        title={t('guest.title')}
        message={t('guest.message')}
      />
    )
  }
  if (error) return <LoadFailure error={error} onRetry={refetch} />
  return (
    <SkeletonGroup className="gap-3">
      <SkeletonBlock className="h-20 rounded-card" />
      <SkeletonBlock className="h-28 rounded-card" />
      <SkeletonBlock className="h-52 rounded-card" />
      <SkeletonBlock className="h-40 rounded-card" />
    </SkeletonGroup>
  )
}
