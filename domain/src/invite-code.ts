import { normalizeTypedValue } from './text'

export const INVITE_CODE_LENGTH = 8

/** Omits 0, 1, I, L and O, which are misread as each other. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

const INVITE_CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`)
const CODE_IN_LINK = /\/invite\/([a-z0-9]+)/i

/**
 * Reads a referral code typed in any case, with spaces or dashes, or from
 * pasted text that holds an invite link. Returns null for any other text.
 */
export function parseInviteCode(text: string): string | null {
  const normalizedText = normalizeTypedValue(text)
  const code = (CODE_IN_LINK.exec(normalizedText)?.[1] ?? normalizedText)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase()
  return INVITE_CODE.test(code) ? code : null
}
