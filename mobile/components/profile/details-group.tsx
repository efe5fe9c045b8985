import type { User } from '@second-steep/domain/contracts/user'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePhoneFormatter } from '@/hooks/use-phone-formatter'

import { IconRow, IconRowButton } from './icon-row'
import { NameForm } from './name-form'
import { RowGroup } from './row-group'

export function DetailsGroup({ member }: { member: User }) {
  const { t } = useTranslation('profile')
  const formatPhone = usePhoneFormatter()
  const [isEditingName, setIsEditingName] = useState(false)
  return (
    <RowGroup title={t('details.title')}>
      {isEditingName ? (
        <NameForm
          currentName={member.name}
          onClose={() => setIsEditingName(false)}
        />
      ) : (
        <IconRowButton
          icon="person-outline"
          label={t(member.name ? 'details.name' : 'details.addName')}
          detail={member.name ?? t('details.nameNote')}
          trailingIcon="create-outline"
          onPress={() => setIsEditingName(true)}
        />
      )}
      <IconRow
        icon="phone-portrait-outline"
        label={t('details.phone')}
        detail={formatPhone(member.phone)}
      />
    </RowGroup>
  )
}
