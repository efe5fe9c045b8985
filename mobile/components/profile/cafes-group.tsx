import { useTranslation } from 'react-i18next'

import { FieldError } from '@/components/ui/field-error'
import { useCafe } from '@/hooks/catalog/use-catalog'
import { useLocations } from '@/hooks/catalog/use-locations'
import { usePhoneFormatter } from '@/hooks/use-phone-formatter'
import { useOpenUrl } from '@/hooks/use-system-actions'

import { IconRowButton } from './icon-row'
import { RowGroup } from './row-group'

export function CafesGroup() {
  const { t } = useTranslation('profile')
  const cafe = useCafe().data
  const locations = useLocations().data
  const formatPhone = usePhoneFormatter()
  const openUrl = useOpenUrl()
  if (!cafe || !locations) return null

  return (
    <RowGroup title={t('about.title')}>
      {locations.map(({ id, name, address, phone }) => (
        <IconRowButton
          key={id}
          aria-label={t('about.call', { name, address })}
          icon="storefront-outline"
          variant="success"
          label={name}
          detail={`${address}\n${formatPhone(phone)}`}
          trailingIcon="call-outline"
          onPress={() => openUrl.mutate(`tel:${phone}`)}
        />
      ))}
      <IconRowButton
        icon="shield-checkmark-outline"
        variant="success"
        label={t('about.privacy')}
        trailingIcon="open-outline"
        onPress={() => openUrl.mutate(cafe.privacyUrl)}
      />
      {openUrl.isError && <FieldError message={t('about.openFailed')} />}
    </RowGroup>
  )
}
