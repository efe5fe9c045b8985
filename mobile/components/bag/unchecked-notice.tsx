import { useIsFetching, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'

/** Offers a retry once the requests that the bag review needs have failed. */
export function UncheckedNotice() {
  const { t } = useTranslation(['bag', 'common'])
  const queryClient = useQueryClient()
  const isFetching = useIsFetching() > 0
  // On the first render no fetch has started, so idle does not imply failed.
  const hasFailedQuery = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .some((query) => query.state.status === 'error')
  if (isFetching || !hasFailedQuery) return null
  return (
    <Notice
      variant="danger"
      title={t('unchecked')}
      action={
        <TextButton
          label={t('common:retry')}
          onPress={() => queryClient.invalidateQueries()}
        />
      }
    />
  )
}
