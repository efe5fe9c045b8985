import type { LineProblemDetails } from '@second-steep/domain/contracts/checkout'
import type { LinePricing, LineProblem } from '@second-steep/domain/pricing'
import type { RefusalCode } from '@second-steep/domain/refusal'

import { Refusal } from '../http/refusal'

const REFUSAL_CODES: Record<LineProblem['reason'], RefusalCode> = {
  itemRemoved: 'lineUnavailable',
  itemSoldOut: 'lineUnavailable',
  optionRemoved: 'lineUnavailable',
  optionSoldOut: 'lineUnavailable',
  choiceRequired: 'invalidOptions',
  tooManyOptions: 'invalidOptions',
  rewardIneligible: 'rewardIneligible',
}

function describeProblem(problem: LineProblem, itemName: string): string {
  switch (problem.reason) {
    case 'itemRemoved':
      return `${itemName} isn't on this cafe's menu.`
    case 'itemSoldOut':
      return `${itemName} is sold out.`
    case 'optionRemoved':
      return `An option you chose for ${itemName} is no longer offered.`
    case 'optionSoldOut':
      return `${problem.optionName} is sold out for ${itemName}.`
    case 'choiceRequired':
      return `${itemName} needs a choice of ${problem.groupName}.`
    case 'tooManyOptions':
      return `${itemName} has too many choices of ${problem.groupName}.`
    case 'rewardIneligible':
      return `That reward doesn't cover ${itemName}.`
  }
}

/** The message describes the first problem; `details` lists all of them. */
export function assertNoLineProblems(
  pricings: LinePricing[],
  itemNames: (string | undefined)[],
): void {
  const problems = pricings.flatMap((pricing, lineIndex) =>
    pricing.ok ? [] : { ...pricing.problem, lineIndex },
  )
  const [firstProblem] = problems
  if (!firstProblem) return

  const itemName = itemNames[firstProblem.lineIndex] ?? 'An item in your bag'
  throw new Refusal(
    REFUSAL_CODES[firstProblem.reason],
    describeProblem(firstProblem, itemName),
    {
      problems,
    } satisfies LineProblemDetails,
  )
}
