import { splitByMatches } from '@second-steep/domain/search-highlight'

import { AppText, type AppTextProps } from '@/components/ui/app-text'

interface Props extends AppTextProps {
  text: string
  query: string
}

export function HighlightedText({ text, query, ...textProps }: Props) {
  if (query === '') return <AppText {...textProps}>{text}</AppText>
  return (
    <AppText {...textProps}>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <AppText
            key={index}
            size={textProps.size}
            weight="bold"
            tone="accent-ink"
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  )
}
