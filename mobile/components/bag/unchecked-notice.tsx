import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'
import { useCurrentMenu, useRewards } from '@/hooks/catalog/use-catalog'
import { useLocations } from '@/hooks/catalog/use-locations'
import { useMember } from '@/hooks/member/use-member'

/** Offers a retry once a request that the bag review needs has failed. */
export function UncheckedNotice() {
  const { t } = useTranslation(['bag', 'common'])
  const queries = [useLocations(), useCurrentMenu(), useRewards(), useMember()]
  const failedQueries = queries.filter(({ error }) => error)
  if (failedQueries.length === 0) return null

  function retryQueries() {
    for (const query of failedQueries) void query.refetch()
  }

  return (
    <Notice
      variant="danger"
      title={t('unchecked')}
      action={<TextButton label={t('common:retry')} onPress={retryQueries} />}
    />
  )
}
