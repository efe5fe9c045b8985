import type { OrderLine } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { Tag } from '@/components/ui/tag'
import { describeLineName } from '@/lib/text/describe-order'

import { LineChoices } from './line-choices'

interface Props extends PropsWithChildren {
  line: Pick<
    OrderLine,
    | 'name'
    | 'thumbnailUrl'
    | 'qty'
    | 'options'
    | 'request'
    | 'unitCents'
    | 'isReward'
  >
}

/** A read-only line of an order or a bag. `children` end the row's text. */
export function OrderLineRow({ line, children }: Props) {
  const { t } = useTranslation()
  return (
    <View className="flex-row gap-3">
      <ItemPicture
        url={line.thumbnailUrl}
        className="h-12 w-12 rounded-field"
      />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-baseline gap-3">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <AppText weight="semibold" className="shrink">
              {describeLineName(line)}
            </AppText>
            {line.isReward && <Tag variant="success" label={t('reward')} />}
          </View>
          <AppText weight="medium">
            {formatCents(line.isReward ? 0 : line.unitCents * line.qty)}
          </AppText>
        </View>
        <LineChoices line={line} />
        {children}
      </View>
    </View>
  )
}
