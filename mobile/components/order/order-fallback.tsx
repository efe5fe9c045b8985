import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'
import { MemberFallback } from '@/components/ui/member-fallback'
import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import type { useOrderDetail } from '@/hooks/order/use-member-orders'
import { useOpenTab } from '@/hooks/use-open-tab'

/** The id is the request's only input, so `invalidRequest` is a malformed id. */
function isMissingOrderError(error: unknown): boolean {
  const problem = toApiProblem(error)
  return (
    problem.kind === 'refused' &&
    (problem.code === 'notFound' || problem.code === 'invalidRequest')
  )
}

interface Props extends PropsWithChildren {
  query: ReturnType<typeof useOrderDetail>
}

/** The state of an order's screen without its order. `children` are its skeleton. */
export function OrderFallback({ query, children }: Props) {
  const { t } = useTranslation('tracking')
  const openTab = useOpenTab()
  if (isMissingOrderError(query.error)) {
    return (
      <StateMessage
        icon="search-outline"
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <PillButton
          label={t('missing.action')}
          onPress={() => openTab('History')}
        />
      </StateMessage>
    )
  }
  return (
    <MemberFallback
      query={query}
      scene="receipt"
      title={t('guest.title')}
      message={t('guest.message')}
    >
      {children}
    </MemberFallback>
  )
}
