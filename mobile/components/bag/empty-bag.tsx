import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { StateMessage } from '@/components/ui/state-message'
import { useOpenTab } from '@/hooks/use-open-tab'

export function EmptyBag() {
  const { t } = useTranslation(['bag', 'common'])
  const openTab = useOpenTab()
  return (
    <StateMessage
      scene="bag"
      title={t('blocker.empty')}
      message={t('empty.message')}
    >
      <PillButton
        label={t('common:tabs.Menu')}
        onPress={() => openTab('Menu')}
      />
    </StateMessage>
  )
}
