import { readFile } from 'node:fs/promises'

import { BRAND_MARK_SVG } from '@second-steep/domain/brand-mark'

import type { App } from '../http/app'
import { UNLISTED_PUBLIC_ROUTE } from '../http/route-options'
import { FONTS, STYLESHEET } from './stylesheet'

export async function registerPageAssetRoutes(app: App): Promise<void> {
  function serveAsset(
    fileName: string,
    contentType: string,
    content: string | Buffer,
  ) {
    app.get(
      `/page-assets/${fileName}`,
      UNLISTED_PUBLIC_ROUTE,
      (_request, reply) =>
        reply
          .type(contentType)
          .header('cache-control', 'public, max-age=3600')
          .send(content),
    )
  }

  serveAsset('style.css', 'text/css; charset=utf-8', STYLESHEET)
  serveAsset('mark.svg', 'image/svg+xml', BRAND_MARK_SVG)
  for (const { weight, path } of FONTS) {
    serveAsset(`font-${weight}.woff2`, 'font/woff2', await readFile(path))
  }
}
