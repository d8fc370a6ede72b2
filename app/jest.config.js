function createPhoneProject({ displayName, platform, testMatch, setupFile }) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [`<rootDir>/test/${testMatch}`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup.ts',
      `<rootDir>/test/${setupFile}`,
    ],
    transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!.*react-native|@react-navigation|@shopify|@sentry|jail-monkey)',
    ],
  };
}

module.exports = {
  // The first test of a cold run waits for Babel to compile React Native.
  testTimeout: 120_000,
  projects: [
    createPhoneProject({
      displayName: 'app',
      platform: 'ios',
      testMatch: '{screens,units}/*.test.ts',
      setupFile: 'support/setup.ts',
    }),
    // Each library's own JavaScript, as resolved for the platform, over fake native modules.
    ...['ios', 'android'].map((platform) =>
      createPhoneProject({
        displayName: platform,
        platform,
        testMatch: 'native/*.test.{ts,tsx}',
        setupFile: 'native/setup.ts',
      })
    ),
    {
      displayName: 'projects',
      testMatch: ['<rootDir>/test/native/projects/*.test.ts'],
    },
  ],
};
