import { useMutation } from '@tanstack/react-query'

import { createPassLink } from '@/api/member'
import { useServices } from '@/hooks/use-services'

/** The system opens the pass by a short-lived link, as it cannot send a header. */
export function useWalletPass() {
  const { linkOpener } = useServices()
  return useMutation({
    async mutationFn() {
      const { url } = await createPassLink()
      await linkOpener.openUrl(url)
    },
  })
}
