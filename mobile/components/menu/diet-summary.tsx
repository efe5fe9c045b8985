import type { Diet } from '@second-steep/domain/menu-attributes'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { TextButton } from '@/components/ui/text-button'
import { joinDetails } from '@/lib/text/describe-order'

interface Props {
  diets: Diet[]
  onClear(): void
}

export function DietSummary({ diets, onClear }: Props) {
  const { t } = useTranslation('menu')
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-field bg-success-tint px-3.5">
      <Icon name="leaf" size={16} tone="success" />
      <AppText weight="semibold" tone="success" className="flex-1 py-1">
        {joinDetails(diets.map((diet) => t(`diet.${diet}`)))}
      </AppText>
      <TextButton
        label={t('clear')}
        aria-label={t('filter.clear')}
        tone="ink"
        onPress={onClear}
        className="items-end"
      />
    </View>
  )
}
