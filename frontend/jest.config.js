const ESM_PACKAGES = [
  '.pnpm',
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  })),
};
