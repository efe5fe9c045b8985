import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import { PillButton } from '@/components/ui/pill-button'
import { useOpenTab } from '@/hooks/use-open-tab'

export function BrowseMenuButton({
  variant,
}: Pick<ComponentProps<typeof PillButton>, 'variant'>) {
  const { t } = useTranslation()
  const openTab = useOpenTab()
  return (
    <PillButton
      label={t('browseMenu')}
      variant={variant}
      onPress={() => openTab('Menu')}
    />
  )
}
