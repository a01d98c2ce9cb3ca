const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const UNCOMPILED_PACKAGES = 'lucide-react-native|@shopify/flash-list'

function project(displayName, platform, roots) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: roots.map((root) => `<rootDir>/${root}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/empty.js' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
  }
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('unit', 'ios', ['src', 'scripts', 'test/release']),
    project('ios', 'ios', ['test/phone']),
    project('android', 'android', ['test/phone']),
  ],
}
