import { execFile } from 'node:child_process'
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { beforeAll, expect, test } from 'vitest'

import { EXPO_ENVIRONMENT } from '../../dev/expo-environment'

const PREBUILD_TIMEOUT_MS = 180_000
let projectDirectory

// Prebuild edits package.json, so it runs on a copy that can still resolve node_modules.
beforeAll(async () => {
  await mkdir('.cache', { recursive: true })
  projectDirectory = await mkdtemp('.cache/prebuild-')
  for (const path of ['app.config.js', 'package.json', 'assets']) {
    await cp(join('mobile', path), join(projectDirectory, path), {
      recursive: true,
    })
  }
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://order.example.com',
    },
  })
  return () => rm(projectDirectory, { recursive: true })
}, PREBUILD_TIMEOUT_MS)

const readProjectFile = (path) => readFile(join(projectDirectory, path), 'utf8')
const readManifest = () =>
  readProjectFile('android/app/src/main/AndroidManifest.xml')

test('the Android manifest requests only the network and vibration', async () => {
  const permissions = (await readManifest()).matchAll(
    /<uses-permission android:name="android.permission.(\w+)"\/>/g,
  )
  expect([...permissions].map(([, name]) => name).sort()).toEqual([
    'INTERNET',
    'VIBRATE',
  ])
})

test("Android opens invite links on the API's host", async () => {
  expect(await readManifest()).toContain(
    'android:host="order.example.com" android:pathPrefix="/invite/"',
  )
})

test("iOS opens invite links on the API's host", async () => {
  expect(
    await readProjectFile('ios/SecondSteep/SecondSteep.entitlements'),
  ).toContain('applinks:order.example.com')
})

test('iOS declares no use of Face ID or any other protected resource', async () => {
  expect(await readProjectFile('ios/SecondSteep/Info.plist')).not.toContain(
    'UsageDescription',
  )
})
