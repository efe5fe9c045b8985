import {
  MAX_GIFT_MESSAGE_LENGTH,
  MIN_GIFT_COINS,
} from '@second-steep/domain/limits'
import { parseTypedInteger } from '@second-steep/domain/number-input'
import { countCodePoints } from '@second-steep/domain/text'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PhoneField } from '@/components/auth/phone-field'
import { Chip } from '@/components/ui/chip'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { ControlledField } from '@/components/ui/controlled-field'
import { Panel } from '@/components/ui/panel'
import type { useGiftForm } from '@/hooks/gift/use-gift-form'

const QUICK_AMOUNTS = [MIN_GIFT_COINS, 25, 50, 100]

interface Props {
  form: ReturnType<typeof useGiftForm>
  coinBalance: number
}

function QuickAmounts({ form, coinBalance }: Props) {
  const { t } = useTranslation('gift')
  const amountText = useWatch({ control: form.control, name: 'amount' })
  const amounts = [
    ...QUICK_AMOUNTS.filter((amount) => amount < coinBalance),
    coinBalance,
  ]
  return (
    <View
      role="radiogroup"
      aria-label={t('form.quickPicks')}
      className="flex-row flex-wrap gap-x-1"
    >
      {amounts.map((amount) => (
        <Chip
          key={amount}
          role="radio"
          background="fill"
          className="grow"
          label={amount === coinBalance ? t('form.all') : String(amount)}
          isSelected={amount === parseTypedInteger(amountText)}
          onPress={() =>
            form.setValue('amount', String(amount), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </View>
  )
}

function MessageField({ form }: Pick<Props, 'form'>) {
  const { t } = useTranslation('gift')
  const message = useWatch({ control: form.control, name: 'message' })
  return (
    <ControlledField
      control={form.control}
      name="message"
      label={t('form.message')}
      note={t('form.messageNote', {
        length: countCodePoints(message.trim()),
        maximum: MAX_GIFT_MESSAGE_LENGTH,
      })}
      placeholder={t('form.messagePlaceholder')}
      multiline
    />
  )
}

export function GiftFields({ form, coinBalance }: Props) {
  const { t } = useTranslation('gift')
  return (
    <Panel className="gap-4">
      <PhoneField
        control={form.control}
        name="toPhone"
        label={t('form.phone')}
        autoComplete="off"
      />
      <View className="gap-1.5">
        <ControlledField
          control={form.control}
          name="amount"
          label={t('form.amount')}
          note={t('form.amountNote', { minimum: MIN_GIFT_COINS })}
          leading={<CoinGlyph size={20} />}
          inputMode="numeric"
        />
        {coinBalance >= MIN_GIFT_COINS && (
          <QuickAmounts form={form} coinBalance={coinBalance} />
        )}
      </View>
      <MessageField form={form} />
    </Panel>
  )
}
