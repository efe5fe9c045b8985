import { QueryClient } from '@tanstack/react-query'
import { AxiosError } from 'axios'

import { apiClient } from '@/api/client'
import { queryKeys } from '@/api/query-keys'
import { restoreSession } from '@/lib/session-lifecycle'
import { settlePayment } from '@/lib/settle-payment'
import { submitGift } from '@/lib/submit-gift'
import { useBagStore } from '@/stores/bag.store'
import { useCheckoutStore } from '@/stores/checkout.store'
import { useGiftStore } from '@/stores/gift.store'
import { useReorderStore } from '@/stores/reorder.store'
import { useSessionStore } from '@/stores/session.store'

import { createMemoryTokenStore } from '../support/memory-token-store'

const LATTE_LINE = { id: 'line', itemId: 'latte', optionIds: [], qty: 1 }
const PAID_ORDER = {
  id: 'order',
  status: 'paid',
  paidAt: '2027-01-08T09:00:00Z',
  lines: [LATTE_LINE],
}

const { endSession } = useSessionStore.getState()

async function launchWithCachedMember(
  tokenStore = createMemoryTokenStore('token'),
) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  })
  queryClient.setQueryData(queryKeys.user, { id: 'sam' })
  const crashReporter = { reportError: jest.fn() }
  await restoreSession({ tokenStore, crashReporter }, queryClient)
  return queryClient
}

async function respondUnauthorized(config) {
  throw new AxiosError('401', AxiosError.ERR_BAD_REQUEST, config, null, {
    config,
    status: 401,
    headers: {},
    data: { code: 'unauthorized', message: 'Sign in again' },
  })
}

test('a launch that cannot read the token removes the cached member', async () => {
  const queryClient = await launchWithCachedMember({
    ...createMemoryTokenStore(),
    readToken: () => Promise.reject(new Error('The keychain is locked')),
  })
  expect(queryClient.getQueryData(queryKeys.user)).toBeUndefined()
})

test('a sign-out removes the outcome of the last reorder', async () => {
  await launchWithCachedMember()
  useReorderStore.setState({ outcome: { kind: 'planned', order: PAID_ORDER } })
  endSession()
  expect(useReorderStore.getState().outcome).toBeNull()
})

test('a sign-out removes the last payment choice', async () => {
  await launchWithCachedMember()
  useCheckoutStore.setState({ lastPaymentChoice: { method: 'wallet' } })
  endSession()
  expect(useCheckoutStore.getState().lastPaymentChoice).toBeNull()
})

test('a gift retried with an expired session is not kept for the next member', async () => {
  await launchWithCachedMember()
  const request = { toPhone: '+14155550150', amount: 50 }
  useGiftStore.getState().setAttempt({ idempotencyKey: 'key', request })
  apiClient.defaults.adapter = respondUnauthorized
  await expect(submitGift(request)).rejects.toThrow('401')
  expect(useGiftStore.getState().attempt).toBeNull()
})

describe('a payment that succeeds after a sign-out', () => {
  let queryClient

  beforeEach(async () => {
    queryClient = await launchWithCachedMember()
    useBagStore.setState({ lines: [LATTE_LINE] })
    endSession()
    await settlePayment(queryClient, 'sam', PAID_ORDER)
  })

  test('leaves no order in the cache', () => {
    expect(queryClient.getQueriesData({ queryKey: queryKeys.member })).toEqual(
      [],
    )
  })

  test('removes its lines from the bag', () => {
    expect(useBagStore.getState().lines).toEqual([])
  })
})
