import { readdirSync, readFileSync, statSync } from 'node:fs'
import { dirname, join, relative, resolve } from 'node:path'

export const MAX_ANDROID_BYTES = 8_000_000

const TOOLING_PATH = /^(dev|test|bench|scripts)\/|^[^/]+\/(test|__tests__)\//

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } }
}

/** Lists a build's source files, relative to `projectRoot`, from its source maps. */
function listBundledSources(projectRoot: string, buildDirectory: string) {
  const mapPaths = readdirSync(buildDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((path) => path.endsWith('.map'))
    .map((path) => join(buildDirectory, path))
  if (mapPaths.length === 0) {
    throw new Error(`${buildDirectory} contains no source map to check`)
  }

  return mapPaths.flatMap((mapPath) => {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(mapPath, 'utf8'),
    )
    // Metro writes paths from the project root; Vite and esbuild, from the map.
    return sources.map((source) =>
      source.startsWith('/') && !source.startsWith(`${projectRoot}/`)
        ? source.slice(1)
        : relative(projectRoot, resolve(dirname(mapPath), source)),
    )
  })
}

export function findBundledTooling(
  projectRoot: string,
  buildDirectory: string,
): string[] {
  return listBundledSources(projectRoot, buildDirectory).filter((path) =>
    TOOLING_PATH.test(path),
  )
}

export function measureAndroidExport(exportDirectory: string) {
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(join(exportDirectory, 'metadata.json'), 'utf8'),
  )
  const { bundle, assets } = metadata.fileMetadata.android
  const getFileSize = (path: string) =>
    statSync(join(exportDirectory, path)).size
  const assetPaths = [...new Set(assets.map((asset) => asset.path))]
  return {
    bytecodeBytes: getFileSize(bundle),
    assetBytes: assetPaths.reduce((sum, path) => sum + getFileSize(path), 0),
  }
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`
}
