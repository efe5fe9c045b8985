import { zodResolver } from '@hookform/resolvers/zod'
import type { User } from '@second-steep/domain/contracts/user'
import { createGiftFormSchema } from '@second-steep/domain/gifts'
import type { CountryCode } from '@second-steep/domain/phone'
import { useForm } from 'react-hook-form'

export function useGiftForm(sender: User, country: CountryCode) {
  return useForm({
    resolver: zodResolver(createGiftFormSchema(sender, country)),
    defaultValues: { toPhone: '', amount: '', message: '' },
  })
}
