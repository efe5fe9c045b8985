import { zodResolver } from '@hookform/resolvers/zod'
import { phoneTextSchema } from '@second-steep/domain/contracts/auth'
import { createPhoneSchema } from '@second-steep/domain/phone'
import { useForm } from 'react-hook-form'
import * as z from 'zod'

import { useCafe } from '@/hooks/catalog/use-catalog'
import { usePreferencesStore } from '@/stores/preferences.store'

export function useSignInForm() {
  const country = useCafe().data?.country
  const inviteCode = usePreferencesStore((state) => state.inviteCode)
  const schema = z.object({
    // Until the cafe's country has loaded, only the server can parse the text.
    phone: country ? createPhoneSchema(country) : phoneTextSchema,
    inviteCode: z.string(),
  })
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: '', inviteCode: inviteCode ?? '' },
  })
}
