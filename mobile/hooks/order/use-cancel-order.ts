import { useMutation, useQueryClient } from '@tanstack/react-query'

import { postOrderCancellation } from '@/api/checkout'
import { queryKeys } from '@/api/query-keys'

export function useCancelOrder(orderId: string) {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => postOrderCancellation(orderId),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.member }),
  })
}
