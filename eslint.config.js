import js from '@eslint/js'
import expoConfig from 'eslint-config-expo/flat.js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const HERMES_MESSAGE = 'Hermes does not implement this API.'
const APP_FILES = ['mobile/**', 'dev/mobile/**', 'bench/app/empty-app/**']

const apisMissingFromHermes = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  { property: 'toSorted' },
].map((api) => ({ ...api, message: HERMES_MESSAGE }))

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/ios/',
    '**/android/',
    'test-results/',
  ]),
  js.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: APP_FILES,
    // The type checker resolves imports, including the `@/` alias.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement:has(JSXAttribute[name.name="className"], JSXSpreadAttribute) > JSXAttribute[name.name="style"][value.expression.type="ArrayExpression"]',
          message:
            'Pass `style` as an object. In a browser, NativeWind appends `className` to the memoised array, which then keeps old classes.',
        },
      ],
    },
  },
  {
    files: ['**/*.d.ts'],
    // Declaration merging extends an interface without adding members.
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['test/**'],
    // Playwright reads a fixture's dependencies from its object pattern.
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['backoffice/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/**', 'domain/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...apisMissingFromHermes],
    },
  },
)
