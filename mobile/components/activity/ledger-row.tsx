import { useNavigation } from '@react-navigation/native'
import type { LedgerEntry } from '@second-steep/domain/contracts/ledger'
import type { LedgerKind } from '@second-steep/domain/ledger-reasons'
import { cx } from 'class-variance-authority'
import { memo } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/components/ui/icon'
import { useTodayMs } from '@/hooks/use-local-time'
import { describeLedgerEntry } from '@/lib/text/describe-ledger-entry'

import { CoinMovementRow } from './coin-movement-row'

const KIND_ICONS: Record<LedgerKind, IconName> = {
  earn: 'cafe-outline',
  redeem: 'gift-outline',
  giftOut: 'paper-plane-outline',
  giftIn: 'heart-outline',
  referral: 'people-outline',
  refund: 'arrow-undo-outline',
  adjustment: 'storefront-outline',
}

interface Props {
  entry: LedgerEntry
  /** Consecutive rows form one card, whose first and last rows are rounded. */
  isFirst: boolean
  isLast: boolean
}

export const LedgerRow = memo(function LedgerRow({
  entry,
  isFirst,
  isLast,
}: Props) {
  const navigation = useNavigation()
  const todayMs = useTodayMs()
  const { orderId } = entry
  return (
    <View
      className={cx(
        'bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      {!isFirst && <View className="mx-3.5 h-px bg-fill" />}
      <CoinMovementRow
        {...describeLedgerEntry(entry, todayMs)}
        icon={KIND_ICONS[entry.kind]}
        delta={entry.delta}
        onPress={
          orderId
            ? () => navigation.navigate('Receipt', { orderId })
            : undefined
        }
      />
    </View>
  )
})
