import { mkdir } from 'node:fs/promises'

import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import sharp from 'sharp'

const OUTPUT_DIRECTORY = 'screenshots'
const ANIMATION_DURATION_MS = 600

const APP_VARIANTS = [
  { colorScheme: 'light', width: 430, height: 860 },
  { colorScheme: 'dark', width: 430, height: 860 },
  { colorScheme: 'light', width: 320, height: 860 },
  { colorScheme: 'dark', width: 320, height: 860, fontSize: '130%' },
]

const BACK_OFFICE_VARIANTS = [
  { colorScheme: 'light', width: 1024, height: 860 },
  { colorScheme: 'dark', width: 1440, height: 860 },
]

async function applyVariant(
  page,
  { colorScheme, width, height, fontSize = '' },
) {
  await page.emulateMedia({ colorScheme })
  await page.setViewportSize({ width, height })
  await page.evaluate((size) => {
    document.documentElement.style.fontSize = size
  }, fontSize)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    )
}

async function captureVariants(page, name, variants) {
  const originalViewport = page.viewportSize()
  const images = []
  for (const [index, variant] of variants.entries()) {
    await applyVariant(page, variant)
    images.push(await page.screenshot())
    // The first two variants cover both colour schemes.
    if (index < 2) {
      expect.soft(await findAccessibilityViolations(page), name).toEqual([])
    }
  }
  await applyVariant(page, { colorScheme: 'light', ...originalViewport })

  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await sharp(images, {
    join: {
      across: images.length,
      shim: 16,
      background: '#8A8F98',
      halign: 'centre',
    },
  }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`)
}

/** Checks the app's current screen with axe, and saves its variants in a row. */
export function captureApp(page, name) {
  return captureVariants(page, `app-${name}`, APP_VARIANTS)
}

export function captureBackOffice(page, name) {
  return captureVariants(page, `backoffice-${name}`, BACK_OFFICE_VARIANTS)
}
