import { useMutation, useQuery } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import { useServices } from '@/hooks/use-services'

/** Once `permission` is granted, usePushRegistration sends the push token. */
export function usePushPermission() {
  const { pushChannel, crashReporter } = useServices()
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushChannel.getPermission(),
    // The system's settings can change it while the app is in the background.
    refetchOnWindowFocus: 'always',
  })
  const { mutate } = useMutation({
    mutationFn: () => pushChannel.register(),
    onError: (error) => crashReporter.reportError(error),
    onSettled: () => refetch(),
  })
  return { permission, requestPermission: () => mutate() }
}
