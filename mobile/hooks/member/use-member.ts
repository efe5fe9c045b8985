import type { User } from '@second-steep/domain/contracts/user'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { fetchMember, updateMember } from '@/api/member'
import { queryKeys } from '@/api/query-keys'
import { useIsSignedIn } from '@/stores/session.store'

/** `data` is undefined for a guest, and until the record first loads. */
export function useMember() {
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: fetchMember,
    enabled: useIsSignedIn(),
  })
}

export function useUpdateMember() {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: updateMember,
    // The id check drops a response that arrives after its member signed out.
    onSuccess: (user) =>
      queryClient.setQueryData<User>(queryKeys.user, (cachedUser) =>
        cachedUser?.id === user.id ? user : cachedUser,
      ),
  })
}
