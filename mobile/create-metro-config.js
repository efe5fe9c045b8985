const path = require('node:path')

const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withNativeWind } = require('nativewind/metro')

module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false })

  // Inline requires defer each module until first use, which shortens launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
