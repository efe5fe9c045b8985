import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'

export function CoinStrip({ message }: { message: string }) {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-accent-tint px-4 py-3">
      <CoinGlyph size={22} />
      <AppText weight="medium" className="flex-1">
        {message}
      </AppText>
    </View>
  )
}
