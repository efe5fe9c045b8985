const lightColors = {
  page: '#F0F2F5',
  card: '#FFFFFF',
  fill: '#E9ECF0',
  line: '#DDE1E7',
  outline: '#7C8594',
  ink: '#111827',
  muted: '#5B6472',
  accent: '#F7A737',
  'on-accent': '#111827',
  'accent-ink': '#9A4A06',
  'accent-tint': '#FEF3E0',
  matcha: '#1F4D36',
  'on-matcha': '#FFFFFF',
  'on-matcha-muted': '#CFE0D6',
  'on-matcha-accent': '#FBCB7E',
  'matcha-fill': '#416854',
  success: '#166534',
  'success-tint': '#DCF5E4',
  danger: '#B91C1C',
  'danger-tint': '#FDE8E8',
}

export type ColorName = keyof typeof lightColors
export type Palette = Record<ColorName, string>

/** The design tokens of the phone app, the back office and server pages. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: lightColors,
  dark: {
    ...lightColors,
    page: '#0F0F10',
    card: '#1C1C1E',
    fill: '#2A2A2E',
    line: '#36363B',
    ink: '#FAFAFA',
    muted: '#A1A8B3',
    'accent-ink': '#F9BC62',
    'accent-tint': '#33260F',
    success: '#6EE79A',
    'success-tint': '#14301F',
    danger: '#FCA5A5',
    'danger-tint': '#3A1A1A',
  },
}

/** Maps each token to its CSS custom property, such as `--color-page`. */
export function getColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  )
}

/** The `theme.colors` value of both Tailwind configs. */
export const TAILWIND_COLORS = Object.fromEntries(
  Object.keys(lightColors).map((name) => [name, `var(--color-${name})`]),
)
