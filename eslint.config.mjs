import stylistic from '@stylistic/eslint-plugin';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { boundaries } from './dev/lint/boundaries.mjs';
import { phoneTraps } from './dev/lint/phone-traps.mjs';
import { wording } from './dev/lint/wording.mjs';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/{ios,android}/',
    'test-results/'
  ]),
  expo,
  {
    plugins: { '@stylistic': stylistic },
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      react: { version: '19' },
      // The compiler checks libraries' exports, much faster.
      'import/ignore': ['node_modules', '\\.(json|css)$']
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/no-unresolved': ['error', { ignore: ['^@assets/'] }],
      '@stylistic/padding-line-between-statements': [
        'error',
        {
          blankLine: 'always',
          prev: '*',
          next: ['return', 'if', 'for', 'while', 'try', 'function']
        },
        {
          blankLine: 'always',
          prev: ['if', 'for', 'while', 'try', 'function'],
          next: '*'
        }
      ]
    }
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false }
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' }
      ]
    }
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'no-console': ['error', { allow: ['error'] }]
    }
  },
  {
    // Playwright reads a fixture's needs from its destructured argument.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': 'off' }
  },
  boundaries,
  phoneTraps,
  wording
]);
