import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['core/src/**/*.ts', 'backend/src/**/*.ts', 'frontend/{app,src}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];
const DEVICE_MODULES = [
  'expo-*',
  '!expo-status-bar',
  'react-native-keychain',
  '@rnmapbox/*',
  'mapbox-gl',
  '@gorhom/*',
  '@react-native-community/*',
  'idb-keyval',
];

export default defineConfig(
  { ignores: ['**/dist', 'data', 'frontend/{ios,android,.expo}', 'test-results'] },
  { files: ['frontend/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    ignores: ['frontend/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // The type checker and the import rules cover these, and far faster.
    files: ['frontend/**'],
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'export',
        'default',
        'named',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock',
        },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'frontend/src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Device modules belong in src/platform' }] },
      ],
    },
  },
);
