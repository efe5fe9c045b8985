// A run of 7 or more digits, with any of the separators that phone numbers use.
const PHONE_NUMBER =
  /(?:\+|%2B)?\(?\p{Nd}(?:(?:[\s().\p{Pd}\p{Cf}]|%20){0,3}\p{Nd}){6,}/giu

// These contain such runs too, and a report is useless without them.
const IDENTIFIER =
  /([\da-f]{8}(?:-?[\da-f]{4}){3}-?[\da-f]{12}|0x[\da-f]+|\d{4}-\d\d-\d\dT[\d:.]+Z)/i

/** Replaces phone numbers; keeps UUIDs, hex addresses and ISO timestamps. */
export function redactPhones(text: string): string {
  return text
    .split(IDENTIFIER)
    .map((part) =>
      IDENTIFIER.test(part) ? part : part.replace(PHONE_NUMBER, '[phone]'),
    )
    .join('')
}
