import { writeFile } from 'node:fs/promises'

import { BRAND_MARK, BRAND_MARK_SVG } from '@second-steep/domain/brand-mark'
import { PALETTES } from '@second-steep/domain/theme'
import sharp from 'sharp'

interface Asset {
  fileName: string
  svg: string
  size: number
  /** The mark's width as a fraction of `size`. */
  markRatio: number
  background?: string
}

/** Android keeps only the alpha channel, so the leaf is cut out of the coin. */
function buildSilhouetteSvg(): string {
  const faceColor = BRAND_MARK.circles.at(-1)?.fill
  const maskPaths = BRAND_MARK.paths.map(
    ({ d, fill }) =>
      `<path d="${d}" fill="${fill === faceColor ? 'white' : 'black'}"/>`,
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${BRAND_MARK.viewBox}">
    <mask id="leaf"><rect width="100%" height="100%" fill="white"/>${maskPaths.join('')}</mask>
    <circle cx="50%" cy="50%" r="50%" fill="white" mask="url(#leaf)"/>
  </svg>`
}

const ASSETS: Asset[] = [
  {
    fileName: 'icon.png',
    svg: BRAND_MARK_SVG,
    size: 1024,
    markRatio: 0.72,
    background: PALETTES.light.matcha,
  },
  // Launchers show only the central two thirds of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    svg: BRAND_MARK_SVG,
    size: 1024,
    markRatio: 0.48,
  },
  { fileName: 'splash-icon.png', svg: BRAND_MARK_SVG, size: 512, markRatio: 1 },
  {
    fileName: 'notification-icon.png',
    svg: buildSilhouetteSvg(),
    size: 96,
    markRatio: 0.92,
  },
  { fileName: 'favicon.png', svg: BRAND_MARK_SVG, size: 48, markRatio: 1 },
]

async function renderAsset(asset: Asset): Promise<Buffer> {
  const mark = await sharp(Buffer.from(asset.svg))
    .resize(Math.round(asset.size * asset.markRatio))
    .toBuffer()
  return sharp({
    create: {
      width: asset.size,
      height: asset.size,
      channels: 4,
      background: asset.background ?? 'transparent',
    },
  })
    .composite([{ input: mark }])
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer()
}

for (const asset of ASSETS) {
  await writeFile(
    new URL(`../mobile/assets/${asset.fileName}`, import.meta.url),
    await renderAsset(asset),
  )
}
await writeFile(
  new URL('../backoffice/public/favicon.svg', import.meta.url),
  `${BRAND_MARK_SVG}\n`,
)
