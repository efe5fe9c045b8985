import { useNavigation } from '@react-navigation/native'
import { hasPendingCoins } from '@second-steep/domain/order-status'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useActiveOrders } from '@/hooks/order/use-member-orders'
import { joinDetails } from '@/lib/text/describe-order'

import { CoinMovementRow } from './coin-movement-row'

/** Coins that active orders will earn; they are not yet in the balance. */
export function PendingCoins() {
  const { t } = useTranslation('rewards')
  const navigation = useNavigation()
  const orders = useActiveOrders().data?.filter(
    ({ status, coinsEarned }) => hasPendingCoins(status) && coinsEarned > 0,
  )
  if (!orders?.length) return null
  return (
    <View className="rounded-card border border-dashed border-outline">
      {orders.map(({ id, number, coinsEarned }) => (
        <CoinMovementRow
          key={id}
          isPending
          icon="hourglass-outline"
          title={joinDetails([
            t('activity.pending.title'),
            t('activity.order', { number }),
          ])}
          detail={t('activity.pending.detail')}
          delta={coinsEarned}
          onPress={() => navigation.navigate('Tracking', { orderId: id })}
        />
      ))}
    </View>
  )
}
