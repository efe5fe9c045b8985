import { useIsFetching, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'

/** Offers a retry once the requests that the bag review needs have failed. */
export function UncheckedNotice() {
  const { t } = useTranslation(['bag', 'common'])
  const queryClient = useQueryClient()
  if (useIsFetching() > 0) return null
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
