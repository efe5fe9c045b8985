import { Share } from 'react-native'

import type { ShareSheet } from '@/services/share-sheet'

export const shareSheet: ShareSheet = {
  async shareText(text) {
    // Android ignores the `url` field, so a link is part of `message`.
    await Share.share({ message: text })
  },
}
