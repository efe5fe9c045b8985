import { COINS_PER_DOLLAR } from '@second-steep/domain/coins'
import { formatCents } from '@second-steep/domain/money'

export function describeRequiredSpending(costCoins: number): string {
  const spendingCents = Math.ceil((costCoins * 100) / COINS_PER_DOLLAR)
  return `${formatCents(spendingCents)} of spending earns this, at the base rate.`
}
