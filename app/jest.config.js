const path = require('node:path');

const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'moti',
  '@shopify/flash-list',
];
const lucide = path.dirname(require.resolve('lucide-react-native'));

function project(platform, testFolder) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [`<rootDir>/${testFolder}/**/*.test.ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js`,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // Everything runs as iOS. What touches a native module, in test/native, runs as Android too.
  projects: [project('ios', 'test'), project('android', 'test/native')],
  testTimeout: 120_000,
};
