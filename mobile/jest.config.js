// These packages publish untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@gorhom',
  'nativewind',
  'burnt',
  'jsbarcode',
  'standard-navigation',
]

function createProject(platform) {
  // Metro's caller, so that tests run the React Compiler's output as a phone does.
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform,
    supportsReactCompiler: true,
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/__tests__/support/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    ],
    clearMocks: true,
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
}
