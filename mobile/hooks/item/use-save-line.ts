import { useNavigation } from '@react-navigation/native'
import type { BagLineDraft } from '@second-steep/domain/bag'
import { useEffect, useState } from 'react'

import { playSuccessHaptic } from '@/lib/feedback'
import { useBagStore } from '@/stores/bag.store'

/** Saves a draft once, in place of `lineId` if given, then closes the screen. */
export function useSaveLine(lineId: string | undefined) {
  const navigation = useNavigation()
  const [status, setStatus] = useState<'unsaved' | 'saved' | 'bagFull'>(
    'unsaved',
  )

  // An effect, so that the discard prompt is disabled before the screen closes.
  useEffect(() => {
    if (status === 'saved') navigation.goBack()
  }, [status, navigation])

  function saveLine(draft: BagLineDraft) {
    if (status === 'saved') return
    const { addLine, replaceLine } = useBagStore.getState()
    const isSaved = lineId ? replaceLine(lineId, draft) : addLine(draft)
    if (isSaved) playSuccessHaptic()
    setStatus(isSaved ? 'saved' : 'bagFull')
  }

  return { status, saveLine }
}
