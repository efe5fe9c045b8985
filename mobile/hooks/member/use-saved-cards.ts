import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import { deleteSavedCard, fetchSavedCards } from '@/api/saved-cards'
import { useIsSignedIn } from '@/stores/session.store'

export function useSavedCards() {
  return useQuery({
    queryKey: queryKeys.cards,
    queryFn: fetchSavedCards,
    enabled: useIsSignedIn(),
  })
}

export function useSavedCardDeletion() {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: deleteSavedCard,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.cards }),
  })
}
