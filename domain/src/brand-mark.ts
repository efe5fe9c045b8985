/** An amber coin with a tea leaf. Circles are drawn first, then paths. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  circles: [
    { cx: 24, cy: 24, r: 24, fill: '#F7A737' },
    { cx: 24, cy: 24, r: 20.2, fill: '#DE8A1B' },
    { cx: 24, cy: 24, r: 19, fill: '#FCC96B' },
  ],
  paths: [
    // Blade
    {
      d: 'M13.2 11.6C17.6 15 23.4 13.9 28.4 17.2C33.3 20.4 33.9 26.6 30.6 31.3C25.4 34.2 19.4 32.9 16.4 28C13.4 23.1 15 16.9 13.2 11.6Z',
      fill: '#6B3505',
    },
    // Midrib
    {
      d: 'M17.4 17C22.4 20.7 27.3 25.5 31.1 30.6L29.9 31.8C26.4 26.3 22.2 21.3 17.4 17Z',
      fill: '#FCC96B',
    },
    // Stem
    {
      d: 'M28.9 30.6A1.15 1.15 0 0 1 30.7 29.3C31.8 31.2 33 32.8 34.6 34.1A1.05 1.05 0 0 1 33.2 35.7C31.5 34.3 30.1 32.6 28.9 30.6Z',
      fill: '#6B3505',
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
