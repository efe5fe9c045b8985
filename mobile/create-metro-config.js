const path = require('node:path')

const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withNativeWind } = require('nativewind/metro')

// Replaces Metro's default list, so it repeats the React modules.
const NON_INLINED_MODULES = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-compiler-runtime',
  'react-native',
  // Metro resolves some inlined imports of it as CommonJS, and bundles it twice.
  '@sentry/core',
]

module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false })

  // Inline requires defer each module until first use, which shortens launch.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: NON_INLINED_MODULES,
    },
  })

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
