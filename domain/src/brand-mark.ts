const FACE_COLOR = '#FCC96B'
const LEAF_COLOR = '#7A3E05'

/** An amber coin with a tea leaf. Circles are drawn first, then paths. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  circles: [
    { cx: 24, cy: 24, r: 24, fill: '#F7A737' },
    { cx: 24, cy: 24, r: 20.8, fill: '#E8951F' },
    { cx: 24, cy: 24, r: 19.8, fill: FACE_COLOR },
  ],
  paths: [
    // Blade
    {
      d: 'M13.2 11.6C17.6 15 23.4 13.9 28.4 17.2C33.3 20.4 33.9 26.6 30.6 31.3C25.4 34.2 19.4 32.9 16.4 28C13.4 23.1 15 16.9 13.2 11.6Z',
      fill: LEAF_COLOR,
    },
    // Stem
    {
      d: 'M29 30.8L30.9 29.4C32 31.4 33.2 32.9 34.7 34.2A1 1 0 0 1 33.4 35.7C31.7 34.3 30.3 32.7 29 30.8Z',
      fill: LEAF_COLOR,
    },
    // Midrib
    {
      d: 'M17.4 17C21.9 20.2 25.9 24 29.1 28.1A0.85 0.85 0 0 1 27.7 29.1C24.8 24.8 21.4 20.7 17.4 17Z',
      fill: FACE_COLOR,
    },
  ],
}

export const BRAND_MARK_SVG = [
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${BRAND_MARK.viewBox}">`,
  ...BRAND_MARK.circles.map(
    ({ cx, cy, r, fill }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`,
  ),
  ...BRAND_MARK.paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`),
  '</svg>',
].join('')
