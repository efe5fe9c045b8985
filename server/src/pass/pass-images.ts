import { BRAND_MARK_SVG } from '@second-steep/domain/brand-mark'
import { PALETTES } from '@second-steep/domain/theme'
import sharp from 'sharp'

const SCALE_SUFFIXES = [
  { scale: 1, suffix: '' },
  { scale: 2, suffix: '@2x' },
  { scale: 3, suffix: '@3x' },
]

const { matcha, 'matcha-fill': matchaFill } = PALETTES.light

function drawMark(x: number, y: number, size: number): string {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}">${BRAND_MARK_SVG}</svg>`
}

const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 29 29">
  <rect width="29" height="29" fill="${matcha}"/>
  ${drawMark(4, 4, 21)}
</svg>`

// Wallet draws the primary field over the left part of the strip.
const STRIP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 375 144">
  <rect width="375" height="144" fill="${matcha}"/>
  <g fill="${matchaFill}" fill-opacity="0.35">
    <rect width="375" height="144"/>
    <circle cx="322" cy="72" r="110"/>
    <circle cx="322" cy="72" r="82"/>
    <circle cx="322" cy="72" r="56"/>
  </g>
  ${drawMark(288, 38, 68)}
</svg>`

const IMAGES = [
  { name: 'icon', svg: ICON_SVG, widthPoints: 29 },
  { name: 'logo', svg: BRAND_MARK_SVG, widthPoints: 36 },
  { name: 'strip', svg: STRIP_SVG, widthPoints: 375 },
]

/** Renders every pass image at each screen scale, keyed by file name. */
export async function renderPassImages(): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {}
  for (const { name, svg, widthPoints } of IMAGES) {
    for (const { scale, suffix } of SCALE_SUFFIXES) {
      files[`${name}${suffix}.png`] = await sharp(Buffer.from(svg))
        .resize(widthPoints * scale)
        .png({ palette: true, dither: 0, effort: 1 })
        .toBuffer()
    }
  }
  return files
}
