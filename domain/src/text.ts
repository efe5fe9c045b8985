// Contact lists and web pages wrap copied values in these format characters.
const FORMAT_CHARACTERS = /\p{Cf}/gu

// PostgreSQL text and jsonb cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/u

// Unicode defines no decomposition for these letters.
const LETTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
}

export function countCodePoints(text: string): number {
  return Array.from(text).length
}

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTERS.test(text)
}

/**
 * Normalizes a typed or pasted number or code: maps full-width forms to ASCII
 * and strips format characters and surrounding whitespace.
 */
export function normalizeTypedValue(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim()
}

/** Folds case, diacritics and curly quotes, for comparison only. */
export function foldText(text: string): string {
  // Printable ASCII, which is most menu text, has only its case to fold.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^ -~]/g, (character) => LETTER_FOLDS[character] ?? character)
    .replace(/[‘’‚‛ʼ]/g, "'")
    .replace(/[“”„‟]/g, '"')
}
