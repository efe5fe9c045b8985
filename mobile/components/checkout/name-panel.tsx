import { useTranslation } from 'react-i18next'

import { ControlledField } from '@/components/ui/controlled-field'
import { Panel } from '@/components/ui/panel'
import type { CheckoutForm } from '@/hooks/checkout/use-checkout-form'

export function NamePanel({ form }: { form: CheckoutForm }) {
  const { t } = useTranslation('checkout')
  return (
    <Panel>
      <ControlledField
        control={form.control}
        name="name"
        label={t('name.label')}
        note={t('name.note')}
        placeholder={t('name.placeholder')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </Panel>
  )
}
