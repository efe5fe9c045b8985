import { SIGN_IN_RESEND_SECONDS } from '@second-steep/domain/limits'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import * as z from 'zod'

import { requestSignInCode, verifySignInCode } from '@/api/auth'
import { toApiProblem } from '@/api/problem'
import { queryKeys } from '@/api/query-keys'
import { getServerNowMs } from '@/api/server-clock'
import { playSuccessHaptic } from '@/lib/feedback'
import { usePreferencesStore } from '@/stores/preferences.store'
import { useSessionStore } from '@/stores/session.store'

const retryDetailsSchema = z.object({ retryAfterSeconds: z.number() })

/** Resolves to the number of seconds until a resend is allowed. */
async function sendCode(phone: string): Promise<number> {
  try {
    await requestSignInCode(phone)
    return SIGN_IN_RESEND_SECONDS
  } catch (error) {
    const problem = toApiProblem(error)
    // The code of the previous request is still valid, so this is no failure.
    if (problem.kind === 'refused' && problem.code === 'resendTooSoon') {
      return retryDetailsSchema.parse(problem.details).retryAfterSeconds
    }
    throw error
  }
}

export interface SentCode {
  phone: string
  resendAtMs: number
}

export function useCodeRequest() {
  return useMutation({
    async mutationFn(phone: string): Promise<SentCode> {
      const delaySeconds = await sendCode(phone)
      return { phone, resendAtMs: getServerNowMs() + delaySeconds * 1000 }
    },
  })
}

export function useCodeVerification() {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess({ token, user }) {
      queryClient.setQueryData(queryKeys.user, user)
      useSessionStore.getState().startSession(token)
      usePreferencesStore.getState().setInviteCode(null)
      playSuccessHaptic()
    },
  })
}
