import type { BagLine } from '@second-steep/domain/bag'
import type { BagLineProblem } from '@second-steep/domain/bag-review'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/ui/notice'
import { PillButton } from '@/components/ui/pill-button'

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

/** The action that keeps the line in the bag, if there is one. */
function findResolution({ problem, line, reward, actions, onSwap }: Props) {
  switch (problem.reason) {
    case 'itemRemoved':
    case 'itemSoldOut':
      if (!reward) return null
      return { name: 'swap', apply: () => onSwap(line.id, reward) } as const
    case 'rewardIneligible':
    case 'rewardUncovered':
    case 'rewardLimitReached':
      return {
        name: 'payInstead',
        apply: () => actions.setLineReward(line, null),
      } as const
    default:
      return {
        name: 'chooseAgain',
        apply: () => actions.editLine(line),
      } as const
  }
}

export function LineProblemNotice(props: Props) {
  const { problem, line, actions } = props
  const { t } = useTranslation('bag')
  const resolution = findResolution(props)
  return (
    <>
      <Notice
        variant="danger"
        title={t(`problem.${problem.reason}`, {
          name: getSubjectName(problem, line),
        })}
      />
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          label={t('line.remove')}
          variant="secondary"
          size="small"
          onPress={() => actions.removeLine(line.id)}
          className="grow"
        />
        {resolution && (
          <PillButton
            label={t(`line.${resolution.name}`)}
            size="small"
            onPress={resolution.apply}
            className="grow"
          />
        )}
      </View>
    </>
  )
}
