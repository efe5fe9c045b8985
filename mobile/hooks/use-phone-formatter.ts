import { formatPhone } from '@second-steep/domain/phone'

import { useCafe } from '@/hooks/catalog/use-catalog'

/** Returns a function that formats an E.164 number for the cafe's country. */
export function usePhoneFormatter() {
  const country = useCafe().data?.country
  return (e164: string) => (country ? formatPhone(e164, country) : e164)
}
