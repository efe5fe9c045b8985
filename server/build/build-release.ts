import { cp, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { build } from 'esbuild'

import rootPackage from '../../package.json'
import serverPackage from '../package.json'

const SERVER_DIRECTORY = join(import.meta.dirname, '..')

// Workspace code is bundled. npm packages stay external, since several are
// native or call `require` dynamically.
const { '@second-steep/domain': _bundled, ...dependencies } =
  serverPackage.dependencies

// Under the default limits, V8 lets garbage reach several times the live heap.
export const NODE_FLAGS = [
  '--enable-source-maps',
  '--max-old-space-size=512',
  '--max-semi-space-size=8',
]

const RELEASE_PACKAGE = {
  name: 'second-steep-server',
  version: serverPackage.version,
  private: true,
  type: 'module',
  scripts: {
    start: `exec node ${NODE_FLAGS.join(' ')} main.js`,
    'create-owner': 'node create-owner.js',
  },
  engines: rootPackage.engines,
  dependencies,
  overrides: rootPackage.overrides,
}

/** Writes a directory that runs anywhere after `npm install`. */
export async function buildRelease(
  outputDirectory: string,
  backOfficeDirectory: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true })
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ['src/main.ts', 'src/create-owner.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(dependencies),
  })
  await cp(backOfficeDirectory, join(outputDirectory, 'backoffice'), {
    recursive: true,
  })
  await writeFile(
    join(outputDirectory, 'package.json'),
    JSON.stringify(RELEASE_PACKAGE, null, 2),
  )
}
