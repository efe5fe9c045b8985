import type { ComponentProps } from 'react'

import { useIsSignedIn } from '@/stores/session.store'

import { LoadFailure } from './load-failure'
import { SignInPrompt } from './sign-in-prompt'
import { SkeletonGroup } from './skeleton'
import { SkeletonPanel } from './skeleton-panel'

type Props = ComponentProps<typeof SignInPrompt> & {
  query: { error: unknown; refetch(): unknown }
}

/** The guest, error or loading state of a member's query. `children` are its skeleton. */
export function MemberFallback({ query, children, ...promptProps }: Props) {
  const isSignedIn = useIsSignedIn()
  if (!isSignedIn) return <SignInPrompt {...promptProps} />
  if (query.error)
    return <LoadFailure error={query.error} onRetry={query.refetch} />
  return (
    <SkeletonGroup className="gap-3">
      {children ?? <SkeletonPanel rowCount={4} />}
    </SkeletonGroup>
  )
}
