import * as z from 'zod'

import { REWARD_CLASSES } from '../menu-attributes'
import { idSchema } from './common'

export const rewardSchema = z.object({
  id: idSchema,
  rewardClass: z.enum(REWARD_CLASSES),
  costCoins: z.int(),
})
export type Reward = z.infer<typeof rewardSchema>
