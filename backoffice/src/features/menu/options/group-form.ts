import type { StaffModifierGroup } from '@second-steep/domain/contracts/staff/catalog'
import {
  modifierGroupInputSchema,
  optionInputSchema,
} from '@second-steep/domain/contracts/staff/menu-input'
import type { UseFormReturn } from 'react-hook-form'
import * as z from 'zod'

import { formatPriceText, priceTextSchema } from '../price-text'

/** The `rule` of a required group; an optional group's is its maxSelect. */
export const REQUIRED_RULE = 'required'

const optionFormSchema = optionInputSchema.extend({
  priceDeltaCents: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(priceTextSchema),
})

const { name, version } = modifierGroupInputSchema.shape

export const groupFormSchema = z
  .object({
    name,
    version,
    rule: z.string(),
    options: z.array(optionFormSchema),
  })
  .transform(({ rule, ...group }) => ({
    ...group,
    required: rule === REQUIRED_RULE,
    maxSelect: rule === REQUIRED_RULE ? 1 : Number(rule),
  }))
  .pipe(modifierGroupInputSchema)

type GroupFormValues = z.input<typeof groupFormSchema>
export type GroupForm = UseFormReturn<
  GroupFormValues,
  unknown,
  z.output<typeof groupFormSchema>
>

export const BLANK_OPTION = { name: '', priceDeltaCents: '', allergens: [] }

export function getGroupFormValues(
  group: StaffModifierGroup | undefined,
): GroupFormValues {
  if (!group) return { name: '', rule: REQUIRED_RULE, options: [BLANK_OPTION] }
  return {
    name: group.name,
    version: group.version,
    rule: group.required ? REQUIRED_RULE : String(group.maxSelect),
    options: group.options.map(({ soldOutLocationIds, ...option }) => ({
      ...option,
      priceDeltaCents: formatPriceText(option.priceDeltaCents),
    })),
  }
}
