import { useTranslation } from 'react-i18next'

import { toApiProblem } from '@/api/problem'
import { FieldError } from '@/components/ui/field-error'
import { PillButton } from '@/components/ui/pill-button'
import { useWalletPass } from '@/hooks/member/use-wallet-pass'
import { useIsOnline } from '@/hooks/use-is-online'

export function WalletButton() {
  const { t } = useTranslation('card')
  const isOnline = useIsOnline()
  const walletPass = useWalletPass()
  return (
    <>
      {walletPass.isError && (
        <FieldError message={toApiProblem(walletPass.error).message} />
      )}
      <PillButton
        icon="wallet"
        label={t(isOnline ? 'addToWallet' : 'walletOffline')}
        isDisabled={!isOnline}
        isBusy={walletPass.isPending}
        onPress={() => walletPass.mutate()}
      />
    </>
  )
}
