const { version } = require('../package.json');

module.exports = {
  name: 'Sallang preview',
  slug: 'sallang-preview',
  scheme: 'sallang',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
