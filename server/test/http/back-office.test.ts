import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, expect, test } from 'vitest'

import { startTestServer } from '../../../test/support/test-server'

const rootDirectory = await mkdtemp(join(tmpdir(), 'second-steep-'))
const backOfficeDirectory = join(rootDirectory, 'dist')
await mkdir(join(backOfficeDirectory, 'assets'), { recursive: true })
await writeFile(join(backOfficeDirectory, 'index.html'), 'index')
await writeFile(join(backOfficeDirectory, 'assets/app.css'), 'styles')
await writeFile(join(rootDirectory, 'private.txt'), 'private')
afterAll(() => rm(rootDirectory, { recursive: true }))

const { guest } = await startTestServer({ backOfficeDirectory })

test('the root redirects to the back office', async () => {
  expect((await guest.get('/')).headers.location).toBe('/backoffice/')
})

test('a page path serves index.html, to be revalidated', async () => {
  const { body, headers } = await guest.get('/backoffice/menu/items')

  expect(body).toBe('index')
  expect(headers['cache-control']).toContain('max-age=0')
})

test('an asset is cached as immutable', async () => {
  const { headers } = await guest.get('/backoffice/assets/app.css')

  expect(headers['cache-control']).toContain('immutable')
})

test('a missing asset is a 404', async () => {
  expect((await guest.get('/backoffice/assets/old.js')).status).toBe(404)
})

test('a path outside the directory is refused', async () => {
  expect((await guest.get('/backoffice/..%2Fprivate.txt')).status).toBe(400)
})
