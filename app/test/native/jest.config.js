const path = require('node:path');
const appConfig = require('../../jest.config');

const APP_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs each library's own JavaScript, as resolved for `platform`, over fake native modules. */
function createAdapterProject(platform) {
  return {
    displayName: platform,
    rootDir: APP_DIRECTORY,
    preset: appConfig.preset,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/test/native/*.test.{js,jsx}'],
    setupFiles: appConfig.setupFiles,
    setupFilesAfterEnv: [
      ...appConfig.setupFilesAfterEnv,
      '<rootDir>/test/native/setup.js',
    ],
    transform: appConfig.transform,
    transformIgnorePatterns: [
      'node_modules/(?!.*react-native|@react-navigation|@shopify|@sentry|jail-monkey)',
    ],
  };
}

module.exports = {
  testTimeout: appConfig.testTimeout,
  projects: [
    createAdapterProject('ios'),
    createAdapterProject('android'),
    {
      displayName: 'projects',
      rootDir: APP_DIRECTORY,
      testMatch: ['<rootDir>/test/native/projects/*.test.js'],
    },
  ],
};
