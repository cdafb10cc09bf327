import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NON_PRODUCTION_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/server/**'],
  message: 'Production code imports nothing from dev/, test/ or server/.',
};

const NATIVE_MODULE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
    'rn-qr-generator',
  ],
  message: 'Import a native module only in src/services/, and reach it with useServices().',
};

export default [
  { ignores: ['android/', 'ios/', 'server/', '.cache/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    plugins: { import: importPlugin },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['src/**', 'packages/domain/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'Intl',
        'structuredClone',
        'URL',
        'URLSearchParams',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        { property: 'groupBy', message: 'Node 20 lacks Object.groupBy and Map.groupBy.' },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NON_PRODUCTION_IMPORTS, NATIVE_MODULE_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/services/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }] },
  },
  {
    files: ['src/components/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NON_PRODUCTION_IMPORTS,
            NATIVE_MODULE_IMPORTS,
            { group: ['**/features/**'], message: 'The design system imports no feature.' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: '@toli/domain has no dependencies.' }] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'bench/**', 'test/**', 'packages/domain/test/**'],
    ...jest.configs['flat/recommended'],
  },
  { files: ['dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: [
      '**/*.config.*',
      '**/*.cjs',
      '**/scripts/**',
      'bench/**',
      'e2e/**',
      'test/simulation/**',
    ],
    languageOptions: { globals: globals.node },
  },
];
