const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const UNCOMPILED_PACKAGES = 'lucide-react-native|@shopify/flash-list|@gorhom/bottom-sheet'
const PHONE_SETUP_FILES = [
  '<rootDir>/test/phone/setup-native-styles.js',
  '<rootDir>/test/phone/setup-console-check.js',
]

function createProject(displayName, platform, roots, setupFilesAfterEnv = []) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: roots.map((root) => `<rootDir>/${root}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
    setupFilesAfterEnv,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty.js',
      // Metro resolves these to their source. In their CommonJS builds, Babel misses the worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
  }
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', ['src', 'scripts', 'test/release']),
    createProject('ios', 'ios', ['test/phone'], PHONE_SETUP_FILES),
    createProject('android', 'android', ['test/phone'], PHONE_SETUP_FILES),
  ],
}
