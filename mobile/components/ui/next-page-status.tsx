import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from './notice'
import { DelayedSpinner } from './spinner'
import { TextButton } from './text-button'

interface Props {
  query: {
    isFetchingNextPage: boolean
    isFetchNextPageError: boolean
    fetchNextPage(): unknown
  }
  failureTitle: string
}

/** The footer of a paged list. */
export function NextPageStatus({ query, failureTitle }: Props) {
  const { t } = useTranslation()
  return (
    <View className="min-h-10 justify-center pt-3">
      {query.isFetchingNextPage && <DelayedSpinner />}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Notice
          title={failureTitle}
          action={
            <TextButton
              label={t('retry')}
              onPress={() => query.fetchNextPage()}
            />
          }
        />
      )}
    </View>
  )
}
