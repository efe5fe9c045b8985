import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import { useOpenTab } from '@/hooks/use-open-tab'

interface Props {
  isFiltered: boolean
  onClearFilter(): void
}

export function HistoryEmpty({ isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation('history')
  const openTab = useOpenTab()
  if (isFiltered) {
    return (
      <StateMessage
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      >
        <PillButton label={t('noMatch.action')} onPress={onClearFilter} />
      </StateMessage>
    )
  }
  return (
    <StateMessage
      icon="receipt-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <PillButton label={t('empty.action')} onPress={() => openTab('Menu')} />
    </StateMessage>
  )
}
