import {
  formatCents,
  MAX_CUSTOM_TIP_CENTS,
  TIP_PERCENTAGES,
} from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Chip } from '@/components/ui/chip'
import { ControlledField } from '@/components/ui/controlled-field'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import type { CheckoutForm } from '@/hooks/checkout/use-checkout-form'

const TIP_CHOICES = [...TIP_PERCENTAGES, 'custom'] as const

export function TipPanel({ form }: { form: CheckoutForm }) {
  const { t } = useTranslation('checkout')
  return (
    <Panel title={t('tip.title')} className="gap-2">
      <View
        role="radiogroup"
        aria-label={t('tip.title')}
        className="flex-row flex-wrap gap-x-1"
      >
        {TIP_CHOICES.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            background="fill"
            className="grow"
            label={
              choice === 'custom'
                ? t('tip.custom')
                : t('tip.percentage', { percentage: choice })
            }
            isSelected={choice === form.tipChoice}
            onPress={() => form.selectTip(choice)}
          />
        ))}
      </View>
      {form.tipChoice === 'custom' && (
        <ControlledField
          control={form.control}
          name="customTip"
          label={t('tip.customLabel')}
          note={t('tip.customNote', {
            amount: formatCents(MAX_CUSTOM_TIP_CENTS),
          })}
          placeholder={t('tip.placeholder')}
          leading={
            <AppText size="input" weight="semibold">
              {t('tip.currency')}
            </AppText>
          }
          inputMode="decimal"
          enterKeyHint="done"
          autoFocus
        />
      )}
      {form.isBelowMinimum && (
        <Notice
          title={t('minimum.title', { amount: formatCents(form.minimumCents) })}
          message={t('minimum.message')}
        />
      )}
    </Panel>
  )
}
