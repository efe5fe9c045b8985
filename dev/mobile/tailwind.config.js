const path = require('node:path')

const appConfig = require('../../mobile/tailwind.config')

module.exports = {
  ...appConfig,
  content: [
    ...appConfig.content,
    path.join(__dirname, '*.tsx'),
    path.join(__dirname, 'stand-ins/**/*.tsx'),
  ],
}
