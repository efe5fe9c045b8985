const APP_ID = 'com.secondsteep.app'
const BRAND_COLOR = '#1F4D36'

// Invite links open the app only on an HTTPS host that serves its link files.
const apiUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL)
const linkHosts = apiUrl?.protocol === 'https:' ? [apiUrl.hostname] : []

const resolveAsset = (fileName) => require.resolve(`./assets/${fileName}`)

module.exports = {
  name: 'Second Steep',
  slug: 'second-steep',
  version: require('./package.json').version,
  scheme: 'secondsteep',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Android issues a device push token only with this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
    })),
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
}
