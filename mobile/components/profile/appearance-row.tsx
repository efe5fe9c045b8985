import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ChoiceRow } from '@/components/ui/choice-row'
import { Icon } from '@/components/ui/icon'
import { ModalSheet } from '@/components/ui/modal-sheet'
import { APPEARANCES, usePreferencesStore } from '@/stores/preferences.store'

import { IconRowButton } from './icon-row'

const ICONS = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const

export function AppearanceRow() {
  const { t } = useTranslation('profile')
  const { appearance, setAppearance } = usePreferencesStore()
  const [isOpen, setIsOpen] = useState(false)
  const title = t('appearance.title')

  return (
    <>
      <IconRowButton
        icon={ICONS[appearance]}
        label={title}
        detail={t(`appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={title} className="gap-2">
          {APPEARANCES.map((option) => (
            <ChoiceRow
              key={option}
              label={t(`appearance.${option}`)}
              detail={
                option === 'system' ? t('appearance.systemDetail') : undefined
              }
              trailing={<Icon name={ICONS[option]} tone="muted" />}
              isChecked={option === appearance}
              onPress={() => {
                setAppearance(option)
                setIsOpen(false)
              }}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  )
}
