import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { beforeEach, expect, test } from 'vitest'

import { findBundledTooling } from '../../scripts/bundle-checks'

let projectRoot
let buildDirectory

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'second-steep-'))
  buildDirectory = join(projectRoot, 'server/dist')
  mkdirSync(buildDirectory, { recursive: true })
  return () => rmSync(projectRoot, { recursive: true })
})

function findToolingInSources(sources) {
  writeFileSync(
    join(buildDirectory, 'main.js.map'),
    JSON.stringify({ sources }),
  )
  return findBundledTooling(projectRoot, buildDirectory)
}

test.each([
  ['../../dev/demo/logins.ts', 'dev/demo/logins.ts'],
  ['../test/orders.test.ts', 'server/test/orders.test.ts'],
  ['/dev/mobile/index.tsx', 'dev/mobile/index.tsx'],
])('a bundle with %s is reported', (source, expectedPath) => {
  expect(findToolingInSources([source])).toEqual([expectedPath])
})

test("product code and a library's own dev directory are accepted", () => {
  expect(
    findToolingInSources([
      '../src/main.ts',
      '/node_modules/library/dev/index.js',
    ]),
  ).toEqual([])
})

test('a build without source maps cannot pass unchecked', () => {
  expect(() => findBundledTooling(projectRoot, buildDirectory)).toThrow(
    'no source map',
  )
})
