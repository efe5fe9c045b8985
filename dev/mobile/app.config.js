module.exports = {
  ...require('../../mobile/app.config'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../../mobile/assets/favicon.png' },
}
