import js from '@eslint/js'
import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

// Imports point down this list or along a row.
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['app'],
  ['features'],
  ['components/templates'],
  ['components/organisms'],
  ['components/molecules'],
  ['components/atoms'],
  ['storage', 'native'],
  ['theme', 'i18n'],
  ['search'],
  ['lib'],
  ['data', 'types'],
].map((row) => row.map((name) => `./src/${name}`))

const TESTS = ['test/**', '**/__tests__/**', 'playwright.config.ts']
const EXTENSIONS = ['.ts', '.tsx', '.js', '.json']

const ADAPTER_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    'react-native-google-mobile-ads',
    'expo-constants',
    'expo-document-picker',
    'expo-file-system',
    'expo-localization',
    'expo-sharing',
    'expo-splash-screen',
  ],
  message: 'Only an adapter imports this package; the rest of the app takes a service.',
}
const RAW_TEXT = {
  group: ['react-native'],
  importNames: ['Text', 'TextInput'],
  message: 'Use components/atoms/Text, which carries the font and the text size limit.',
}
const RAW_ICONS = {
  group: ['lucide-react-native'],
  message: 'Add the glyph to components/atoms/Icon.',
}
const BARRELS = {
  regex: '^(lodash|date-fns|lucide-react-native|zod)$',
  allowTypeImports: true,
  message: 'This entry point puts the whole package in the bundle.',
}
const REACT = { regex: '^(react|expo|zustand)', message: 'Rules and search stay pure TypeScript.' }

function forbid(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      // French puts a no-break space before some marks.
      'no-irregular-whitespace': ['error', { skipTemplates: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((target, above) => ({
              target,
              from: LAYERS.slice(0, above + 1).flat(),
            })),
            { target: ['./src', './index.ts'], from: ['./dev', './scripts'] },
            { target: ['./src', './index.ts', './dev', './scripts'], from: './test' },
          ],
        },
      ],
    },
  },
  forbid(['src/**'], [ADAPTER_PACKAGES, RAW_TEXT, RAW_ICONS, BARRELS]),
  forbid(['src/*/adapters/**'], [RAW_TEXT, RAW_ICONS, BARRELS]),
  forbid(['src/components/atoms/Text/**'], [ADAPTER_PACKAGES, RAW_ICONS, BARRELS]),
  forbid(['src/components/atoms/Icon/**'], [ADAPTER_PACKAGES, RAW_TEXT, BARRELS]),
  forbid(['src/{search,lib,data,types}/**'], [ADAPTER_PACKAGES, REACT, RAW_ICONS, BARRELS]),
)
