import type { BagLine } from '@second-steep/domain/bag'
import type { BagLineProblem } from '@second-steep/domain/bag-review'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/ui/notice'
import { TextButton } from '@/components/ui/text-button'

import type { BagLineProps } from './bag-line-props'

type Props = BagLineProps & { problem: BagLineProblem }

/** The option or group that `problem` is about. */
function getSubjectName(problem: BagLineProblem, line: BagLine) {
  if ('groupName' in problem) return problem.groupName.toLowerCase()
  if ('optionId' in problem) {
    return line.options.find(({ id }) => id === problem.optionId)?.name
  }
  return undefined
}

function RemedyButton({ problem, line, reward, actions, onSwap }: Props) {
  const { t } = useTranslation('bag')
  switch (problem.reason) {
    case 'itemRemoved':
    case 'itemSoldOut':
      return (
        reward && (
          <TextButton
            label={t('line.swap')}
            tone="ink"
            onPress={() => onSwap(line.id, reward)}
          />
        )
      )
    case 'rewardIneligible':
    case 'rewardUncovered':
    case 'rewardLimitReached':
      return (
        <TextButton
          label={t('line.payInstead')}
          tone="ink"
          onPress={() => actions.setLineReward(line, null)}
        />
      )
    default:
      return (
        <TextButton
          label={t('line.chooseAgain')}
          tone="ink"
          onPress={() => actions.editLine(line)}
        />
      )
  }
}

export function LineProblemNotice(props: Props) {
  const { problem, line, actions } = props
  const { t } = useTranslation('bag')
  return (
    <Notice
      variant="danger"
      title={t(`problem.${problem.reason}`, {
        name: getSubjectName(problem, line),
      })}
    >
      <View className="-mb-3 -mt-1 flex-row flex-wrap gap-x-5">
        <RemedyButton {...props} />
        <TextButton
          label={t('line.remove')}
          tone="danger"
          onPress={() => actions.removeLine(line.id)}
        />
      </View>
    </Notice>
  )
}
