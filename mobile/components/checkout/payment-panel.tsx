import type { SavedCard } from '@second-steep/domain/contracts/saved-card'
import {
  isSamePaymentChoice,
  type PaymentChoice,
} from '@second-steep/domain/payment-choice'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ChoiceRow } from '@/components/ui/choice-row'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Panel } from '@/components/ui/panel'
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'
import { SwitchRow } from '@/components/ui/switch-row'
import { Tag } from '@/components/ui/tag'
import { TextButton } from '@/components/ui/text-button'
import type { PaymentSelection } from '@/hooks/checkout/use-payment-choice'
import { describeCard, formatCardExpiry } from '@/lib/text/describe-card'

function CardExpiry({ card }: { card: SavedCard }) {
  const { t } = useTranslation('checkout')
  if (card.isExpired)
    return <Tag variant="danger" label={t('method.expired')} />
  return <AppText tone="muted">{formatCardExpiry(card)}</AppText>
}

function PaymentChoices({ payment }: { payment: PaymentSelection }) {
  const { t } = useTranslation('checkout')
  const getChoiceProps = (choice: PaymentChoice) => ({
    isChecked: isSamePaymentChoice(choice, payment.choice),
    onPress: () => payment.selectChoice(choice),
  })
  return (
    <View role="radiogroup" aria-label={t('method.title')} className="gap-2">
      {payment.isWalletAvailable && (
        <ChoiceRow
          label={t('method.wallet')}
          trailing={<Icon name="wallet-outline" tone="muted" />}
          {...getChoiceProps({ method: 'wallet' })}
        />
      )}
      {payment.cardsQuery.data?.map((card) => (
        <ChoiceRow
          key={card.id}
          label={describeCard(card)}
          trailing={<CardExpiry card={card} />}
          isDisabled={card.isExpired}
          {...getChoiceProps({ method: 'savedCard', cardId: card.id })}
        />
      ))}
      <ChoiceRow
        label={t('method.newCard')}
        trailing={<Icon name="card-outline" tone="muted" />}
        {...getChoiceProps({ method: 'card' })}
      />
    </View>
  )
}

export function PaymentPanel({ payment }: { payment: PaymentSelection }) {
  const { t } = useTranslation(['checkout', 'common'])
  const { cardsQuery } = payment
  return (
    <Panel title={t('method.title')} className="gap-2.5">
      {cardsQuery.isPending ? (
        <SkeletonGroup className="gap-2">
          <SkeletonBlock className="h-12 rounded-field" />
          <SkeletonBlock className="h-12 rounded-field" />
        </SkeletonGroup>
      ) : (
        <PaymentChoices payment={payment} />
      )}
      {payment.choice.method === 'card' && (
        <SwitchRow
          label={t('method.save')}
          detail={t('method.saveDetail')}
          isOn={payment.shouldSaveCard}
          onChange={payment.setIsSaveOn}
        />
      )}
      {cardsQuery.isLoadingError && (
        <Notice
          title={t('method.cardsFailed')}
          action={
            <TextButton
              label={t('common:retry')}
              onPress={() => cardsQuery.refetch()}
            />
          }
        />
      )}
    </Panel>
  )
}
