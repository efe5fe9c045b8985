import {
  findBundledTooling,
  formatMegabytes,
  MAX_ANDROID_BYTES,
  measureAndroidExport,
} from './bundle-checks'

const BUILD_DIRECTORIES = ['server/dist', 'backoffice/dist', 'mobile/dist']

for (const directory of BUILD_DIRECTORIES) {
  for (const path of findBundledTooling(process.cwd(), directory)) {
    console.error(`${directory} bundles ${path}, which must not ship.`)
    process.exitCode = 1
  }
}

const { bytecodeBytes, assetBytes } = measureAndroidExport('mobile/dist')
console.log(
  `Android: ${formatMegabytes(bytecodeBytes)} of bytecode and ${formatMegabytes(assetBytes)} of assets`,
)
if (bytecodeBytes + assetBytes > MAX_ANDROID_BYTES) {
  console.error(
    `The Android export exceeds ${formatMegabytes(MAX_ANDROID_BYTES)}.`,
  )
  process.exitCode = 1
}
