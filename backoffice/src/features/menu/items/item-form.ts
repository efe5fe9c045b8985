import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { StaffItem } from '@second-steep/domain/contracts/staff/catalog'
import { versionSchema } from '@second-steep/domain/contracts/staff/catalog-fields'
import {
  itemInputSchema,
  type ItemUpdate,
} from '@second-steep/domain/contracts/staff/menu-input'
import type { UseFormReturn } from 'react-hook-form'
import * as z from 'zod'

import { uploadPhoto } from '../../../api/menu'
import { formatPriceText, priceTextSchema } from '../price-text'

export const itemFormSchema = itemInputSchema.extend({
  priceCents: priceTextSchema,
  photo: z.file().nullable(),
  version: versionSchema,
})

type ItemFormValues = z.input<typeof itemFormSchema>
export type ItemForm = UseFormReturn<
  ItemFormValues,
  unknown,
  z.output<typeof itemFormSchema>
>

export function getItemFormValues(
  item: StaffItem | undefined,
  locations: CafeLocation[],
): ItemFormValues {
  if (item) {
    return {
      ...item,
      priceCents: formatPriceText(item.priceCents),
      photo: null,
    }
  }
  return {
    name: '',
    description: '',
    category: '',
    priceCents: '',
    rewardClass: 'none',
    locationIds: locations.map(({ id }) => id),
    modifierGroupIds: [],
    allergens: [],
    diets: [],
    pictureId: null,
    photo: null,
  }
}

/** Uploads `photo`, if one was chosen, and refers to it by `pictureId`. */
export async function buildItemBody({
  photo,
  ...item
}: z.output<typeof itemFormSchema>): Promise<ItemUpdate> {
  return photo ? { ...item, pictureId: await uploadPhoto(photo) } : item
}
