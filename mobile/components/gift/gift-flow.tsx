import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import type { User } from '@second-steep/domain/contracts/user'
import type { CountryCode } from '@second-steep/domain/phone'
import { useState } from 'react'

import { useGiftSubmission } from '@/hooks/gift/use-gift-submission'

import { GiftConfirmSheet } from './gift-confirm-sheet'
import { GiftForm } from './gift-form'
import { GiftResult } from './gift-result'
import { UnconfirmedGiftNotice } from './unconfirmed-gift-notice'

interface Props {
  sender: User
  country: CountryCode
}

/** The form, then its confirmation, then the result. */
export function GiftFlow({ sender, country }: Props) {
  const submission = useGiftSubmission()
  const [request, setRequest] = useState<GiftRequest | null>(null)
  const [isConfirming, setIsConfirming] = useState(false)

  function reviewGift(nextRequest: GiftRequest) {
    setIsConfirming(true)
    if (submission.isPending) return
    submission.reset()
    setRequest(nextRequest)
  }

  function confirmGift(confirmedRequest: GiftRequest) {
    submission.mutate(confirmedRequest, {
      onSuccess: () => setIsConfirming(false),
      // The sheet shows the error, and may have been closed during the request.
      onError: () => setIsConfirming(true),
    })
  }

  return (
    <>
      {submission.data ? (
        <GiftResult gift={submission.data} />
      ) : (
        <GiftForm
          sender={sender}
          country={country}
          notice={
            !submission.isPending && (
              <UnconfirmedGiftNotice onRetry={reviewGift} />
            )
          }
          onReview={reviewGift}
        />
      )}
      {request && (
        <GiftConfirmSheet
          request={request}
          isOpen={isConfirming}
          isBusy={submission.isPending || submission.isSuccess}
          error={submission.error}
          onConfirm={() => confirmGift(request)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
