const { expo } = require('../app.json');

// This project only serves JavaScript. Make native builds from the repository root: autolinking
// reads package.json, and the one here lists none of the app's native modules.

// Asset paths in app.json are relative to the project root, one directory up.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...appConfig,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', favicon: '../assets/splash-icon.png' },
};
