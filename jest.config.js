const packagesWithUntranspiledCode = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'jose',
  '@formatjs',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${packagesWithUntranspiledCode.join('|')})/)`],
};

// The phone's own zone must not matter, so tests run in one that no organisation uses.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.*'],
    },
    {
      ...commonConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.android.test.ts?(x)'],
    },
  ],
};
