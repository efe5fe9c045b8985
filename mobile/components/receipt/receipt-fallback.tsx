import { useTranslation } from 'react-i18next'

import { HistorySkeleton } from '@/components/history/history-skeleton'
import { LoadFailure } from '@/components/ui/load-failure'
import { SignInPrompt } from '@/components/ui/sign-in-prompt'
import { useIsSignedIn } from '@/stores/session.store'

interface Props {
  error: unknown
  onRetry(): unknown
}

/** The guest, error or loading state of a receipt. */
export function ReceiptFallback({ error, onRetry }: Props) {
  const { t } = useTranslation('history')
  if (!useIsSignedIn()) {
    return (
      <SignInPrompt
        icon="receipt-outline"
        title={t('guest.title')}
        message={t('guest.message')}
      />
    )
  }
  if (error) return <LoadFailure error={error} onRetry={onRetry} />
  return <HistorySkeleton cardCount={2} />
}
