import { createRequire } from 'node:module'

import {
  getColorVariables,
  type Palette,
  PALETTES,
} from '@second-steep/domain/theme'

const require = createRequire(import.meta.url)

export const FONTS = [
  {
    weight: 400,
    path: require.resolve('@fontsource/be-vietnam-pro/files/be-vietnam-pro-latin-400-normal.woff2'),
  },
  {
    weight: 700,
    path: require.resolve('@fontsource/be-vietnam-pro/files/be-vietnam-pro-latin-700-normal.woff2'),
  },
]

function renderColorVariables(palette: Palette): string {
  return Object.entries(getColorVariables(palette))
    .map(([name, value]) => `${name}: ${value};`)
    .join(' ')
}

function renderFontFace(weight: number): string {
  return `@font-face {
  font-family: 'Be Vietnam Pro'; font-weight: ${weight}; font-display: swap;
  src: url(font-${weight}.woff2) format('woff2');
}`
}

export const STYLESHEET = `
${FONTS.map(({ weight }) => renderFontFace(weight)).join('\n')}
:root { color-scheme: light dark; ${renderColorVariables(PALETTES.light)} }
@media (prefers-color-scheme: dark) {
  :root { ${renderColorVariables(PALETTES.dark)} }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 32rem; margin: 0 auto; padding: 0 16px 24px;
  background: var(--color-page); color: var(--color-ink);
  font: 0.9375rem/1.5 'Be Vietnam Pro', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex; align-items: center; gap: 10px; padding: 20px 0;
  font-size: 1.125rem; font-weight: 700;
}
main, section { display: grid; gap: 12px; }
section { padding: 20px; border-radius: 16px; background: var(--color-card); }
footer { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 12px; }
footer a { padding: 13px; color: var(--color-muted); font-size: 0.8125rem; }
h1 { font-size: 1.5rem; line-height: 1.25; text-wrap: balance; }
h2 { font-size: 1.125rem; line-height: 1.3; }
a { color: var(--color-accent-ink); text-underline-offset: 3px; }
ul, ol { display: grid; gap: 12px; padding-left: 20px; }
li::marker { color: var(--color-accent-ink); }
address { display: grid; justify-items: start; font-style: normal; }
address a { padding: 11px 0; margin-top: -8px; }

.muted { color: var(--color-muted); }
.centered { justify-items: center; text-align: center; text-wrap: balance; }
.hero {
  padding: 28px 20px; border-radius: 20px;
  background: var(--color-matcha); color: var(--color-on-matcha);
}
.hero p { color: var(--color-on-matcha-muted); }
.code {
  width: 100%; padding: 12px 0; border-radius: 12px;
  background: var(--color-accent-tint); color: var(--color-accent-ink);
  font-size: 1.75rem; font-weight: 700; letter-spacing: 0.1em;
  -webkit-user-select: all; user-select: all;
}
.button {
  width: 100%; padding: 14px 24px; border-radius: 999px;
  background: var(--color-accent); color: var(--color-on-accent);
  font-size: 1rem; font-weight: 700; text-align: center; text-decoration: none;
}
.button:active { transform: scale(0.97); }
.steps { padding: 0; counter-reset: step; }
.steps li { display: flex; align-items: baseline; gap: 12px; counter-increment: step; }
.steps li::before {
  content: counter(step); flex: 0 0 1.75rem; border-radius: 50%;
  background: var(--color-fill);
  font-size: 0.8125rem; font-weight: 700; line-height: 1.75rem; text-align: center;
}
`
