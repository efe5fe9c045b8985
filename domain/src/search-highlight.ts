import { findOccurrences, parseSearchTerms } from './search'
import { foldText } from './text'

// Combining marks stay in the same segment as their base character.
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu

interface TextSegment {
  text: string
  isMatch: boolean
}

/** Splits `text` into alternating segments that do and do not match `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const characters = (text.match(CHARACTER_WITH_MARKS) ?? []).map(
    (original) => ({ original, folded: foldText(original) }),
  )
  const foldedText = characters.map(({ folded }) => folded).join('')
  const ranges = parseSearchTerms(query).flatMap((term) =>
    findOccurrences(foldedText, term).map((start) => ({
      start,
      end: start + term.length,
    })),
  )

  const segments: TextSegment[] = []
  let offset = 0
  for (const { original, folded } of characters) {
    const endOffset = offset + folded.length
    const isMatch = ranges.some(
      ({ start, end }) => start < endOffset && end > offset,
    )
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original
    else segments.push({ text: original, isMatch })
    offset = endOffset
  }
  return segments
}
