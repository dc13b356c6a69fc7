const sourcePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so axios reaches the test server through Node.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${sourcePackages.join('|')})`],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  maxWorkers: '100%',
  testTimeout: 60_000,
};
