const path = require('node:path')

const { TAILWIND_COLORS } = require('@second-steep/domain/theme')
const defaultTheme = require('tailwindcss/defaultTheme')

// Only font sizes use rem, so a larger text setting leaves spacing unchanged.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [
    step,
    step === 'px' ? '1px' : `${step * 4}px`,
  ]),
)

const createFontSize = (size, lineHeight) => [
  `${size / 16}rem`,
  `${lineHeight / 16}rem`,
]

module.exports = {
  content: [path.join(__dirname, '{app,components,providers}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...TAILWIND_COLORS, transparent: 'transparent' },
    spacing,
    borderRadius: {
      none: '0px',
      box: '6px',
      field: '12px',
      card: '16px',
      feature: '20px',
      full: '9999px',
    },
    fontFamily: {
      400: ['BeVietnamPro_400Regular'],
      500: ['BeVietnamPro_500Medium'],
      600: ['BeVietnamPro_600SemiBold'],
      700: ['BeVietnamPro_700Bold'],
    },
    fontSize: {
      // Tab labels keep their size, as in the platforms' own tab bars.
      micro: ['11px', '14px'],
      caption: createFontSize(12, 17),
      secondary: createFontSize(13, 18),
      body: createFontSize(14, 20),
      row: createFontSize(15, 21),
      input: createFontSize(16, 22),
      header: createFontSize(17, 23),
      section: createFontSize(18, 24),
      heading: createFontSize(22, 28),
      title: createFontSize(24, 31),
      balance: createFontSize(40, 50),
    },
  },
}
