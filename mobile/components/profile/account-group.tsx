import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Notice } from '@/components/ui/notice'
import {
  type useAccountDeletion,
  useSignOut,
} from '@/hooks/auth/use-account-exit'
import { useMember } from '@/hooks/member/use-member'

import { IconRowButton } from './icon-row'
import { RowGroup } from './row-group'

interface Props {
  /** Owned by the screen, which outlives the session and shows the result. */
  deletion: ReturnType<typeof useAccountDeletion>
}

function SignOutRow() {
  const { t } = useTranslation('profile')
  const signOut = useSignOut()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <IconRowButton
        icon="log-out-outline"
        label={t('signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
      />
    </>
  )
}

function AccountDeletionRow({
  deletion,
  coinBalance,
}: Props & { coinBalance: number }) {
  const { t } = useTranslation('profile')
  const [isConfirming, setIsConfirming] = useState(false)

  function openConfirmation() {
    deletion.reset()
    setIsConfirming(true)
  }

  return (
    <>
      <IconRowButton
        icon="trash-outline"
        variant="danger"
        label={t('deletion.label')}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate()}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
      >
        {coinBalance > 0 && (
          <Notice
            icon="warning"
            title={t('deletion.forfeit', { count: coinBalance })}
          />
        )}
      </ConfirmSheet>
    </>
  )
}

export function AccountGroup({ deletion }: Props) {
  const { t } = useTranslation('profile')
  const member = useMember().data
  return (
    <RowGroup title={t('account')}>
      <SignOutRow />
      {member && (
        <AccountDeletionRow
          deletion={deletion}
          coinBalance={member.coinBalance}
        />
      )}
    </RowGroup>
  )
}
