import { useMutation } from '@tanstack/react-query'

import { useServices } from '@/hooks/use-services'

/** Fails when no app on the phone handles the URL. */
export function useOpenUrl() {
  const { linkOpener } = useServices()
  return useMutation({ mutationFn: (url: string) => linkOpener.openUrl(url) })
}

export function useShareText() {
  const { shareSheet, crashReporter } = useServices()
  return (text: string) =>
    void shareSheet.shareText(text).catch(crashReporter.reportError)
}
