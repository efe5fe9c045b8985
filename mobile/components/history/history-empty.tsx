import { useTranslation } from 'react-i18next'

import { BrowseMenuButton } from '@/components/menu/browse-menu-button'
import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'

interface Props {
  isFiltered: boolean
  onClearFilter(): void
}

export function HistoryEmpty({ isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation('history')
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
      scene="receipt"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <BrowseMenuButton />
    </StateMessage>
  )
}
