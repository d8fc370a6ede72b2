const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`,
  ],
  // The first test of a cold run waits for Babel to compile React Native.
  testTimeout: 60_000,
};
