const { getTransformIgnorePatterns, nodeProject } = require('./jest.shared.config');

const REACT_NATIVE_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  'lucide-react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'standard-navigation',
];
const SERVER_TESTS = '\\.server\\.test\\.ts$';

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['<rootDir>/{src,dev/phone}/**/*.test.{ts,tsx}', '<rootDir>/dev/**/*.test.tsx'],
      testPathIgnorePatterns: [SERVER_TESTS],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpAppTests.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: getTransformIgnorePatterns(REACT_NATIVE_PACKAGES),
    },
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{dev,e2e,functions,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: [SERVER_TESTS, '<rootDir>/dev/phone/'],
    },
  ],
  // The first render in a file also transforms React Native, which is slow without a cache.
  testTimeout: 60_000,
};
