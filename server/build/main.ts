import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { buildRelease } from './build-release'

const outputDirectory = join(import.meta.dirname, '../dist')
const backOfficeDirectory = join(import.meta.dirname, '../../backoffice/dist')

if (!existsSync(backOfficeDirectory)) {
  console.error('Build the back office first: npm run build -w backoffice')
  process.exit(1)
}
await buildRelease(outputDirectory, backOfficeDirectory)
console.log(`Built ${outputDirectory}`)
