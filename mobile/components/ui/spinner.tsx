import type { ColorName } from '@second-steep/domain/theme'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { useIsSlow } from '@/hooks/use-is-slow'
import { usePalette } from '@/hooks/use-palette'

export function Spinner({ tone = 'muted' }: { tone?: ColorName }) {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      accessibilityLabel={t('waiting')}
      color={usePalette()[tone]}
    />
  )
}

/** Mount it while a call is pending; it appears only if the call is slow. */
export function DelayedSpinner() {
  return useIsSlow(true) ? <Spinner /> : null
}
