// A run of 7 or more digits, with any of the separators that phone numbers use.
const PHONE_NUMBER =
  /(?:\+|%2B)?\(?\p{Nd}(?:(?:[\s()./\p{Pd}\p{Cf}]|%20){0,3}\p{Nd}){6,}/giu

// These contain such runs too, and a report is useless without them.
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/
const HEX_VALUE = /\b(?:0x[\da-f]+|[\da-f]{16,})\b/
const ISO_TIMESTAMP = /\d{4}-\d\d-\d\dT[\d:.]+Z/
const IDENTIFIER = new RegExp(
  `(${UUID.source}|${HEX_VALUE.source}|${ISO_TIMESTAMP.source})`,
  'i',
)

export function redactPhones(text: string): string {
  return text
    .split(IDENTIFIER)
    .map((part) =>
      IDENTIFIER.test(part) ? part : part.replace(PHONE_NUMBER, '[phone]'),
    )
    .join('')
}
