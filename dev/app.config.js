const { expo } = require('../app.json');

// Asset paths in app.json are relative to the project root, one directory up.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...appConfig,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', favicon: '../assets/splash-icon.png' },
};
