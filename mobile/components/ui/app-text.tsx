import { cva, type VariantProps } from 'class-variance-authority'
import { Text, type TextProps } from 'react-native'

/** Layouts are designed to reflow up to this system text scale. */
export const MAX_FONT_SCALE = 1.6

const getTextClasses = cva('', {
  variants: {
    size: {
      micro: 'text-micro',
      caption: 'text-caption',
      secondary: 'text-secondary',
      body: 'text-body',
      row: 'text-row',
      input: 'text-input',
      header: 'text-header',
      section: 'text-section',
      heading: 'text-heading',
      title: 'text-title',
      balance: 'text-balance',
    },
    weight: {
      regular: 'font-400',
      medium: 'font-500',
      semibold: 'font-600',
      bold: 'font-700',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      'accent-ink': 'text-accent-ink',
      'on-accent': 'text-on-accent',
      'on-matcha': 'text-on-matcha',
      'on-matcha-muted': 'text-on-matcha-muted',
      'on-matcha-accent': 'text-on-matcha-accent',
      success: 'text-success',
      danger: 'text-danger',
    },
  },
  defaultVariants: { size: 'body', weight: 'regular', tone: 'ink' },
})

export type AppTextProps = TextProps & VariantProps<typeof getTextClasses>

export function AppText({
  size,
  weight,
  tone,
  className,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClasses({ size, weight, tone, className })}
      {...props}
    />
  )
}
