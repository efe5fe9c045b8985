import { useNavigation } from '@react-navigation/native'
import type { SkippedLine } from '@second-steep/domain/reorder'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { TextButton } from '@/components/ui/text-button'
import { describeSkippedLine } from '@/lib/text/describe-reorder'

interface Props {
  skippedLine: SkippedLine
  locationName: string
}

export function SkippedLineNote({ skippedLine, locationName }: Props) {
  const { t } = useTranslation('history')
  const navigation = useNavigation()
  const { line, keptOptionIds } = skippedLine
  return (
    <View className="items-start">
      <AppText size="secondary">
        {describeSkippedLine(skippedLine, locationName)}
      </AppText>
      {keptOptionIds && (
        <TextButton
          label={t('reorder.chooseAgain')}
          aria-label={t('reorder.chooseAgainLabel', { name: line.name })}
          className="-my-2"
          onPress={() =>
            navigation.navigate('Item', {
              itemId: line.itemId,
              optionIds: keptOptionIds,
              qty: line.qty,
              request: line.request ?? undefined,
            })
          }
        />
      )}
    </View>
  )
}
