import {
  getColorVariables,
  PALETTES,
  TAILWIND_COLORS,
} from '@second-steep/domain/theme'
import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

const colorVariables = plugin(({ addBase }) => {
  addBase({
    ':root': getColorVariables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': {
      ':root': getColorVariables(PALETTES.dark),
    },
  })
})

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: {
      ...TAILWIND_COLORS,
      transparent: 'transparent',
      current: 'currentColor',
      scrim: 'rgb(0 0 0 / 0.55)',
    },
    fontFamily: { sans: ['"Be Vietnam Pro"', 'system-ui', 'sans-serif'] },
    extend: {
      borderRadius: { input: '12px', card: '16px', feature: '20px' },
      keyframes: { 'fade-in': { from: { opacity: '0' } } },
      animation: { 'fade-in': 'fade-in 150ms ease-out' },
    },
  },
  plugins: [colorVariables],
} satisfies Config
