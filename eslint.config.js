import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const MISSING_IN_HERMES = 'Hermes lacks this.';

export default defineConfig(
  { ignores: ['**/dist/', '**/.cache/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{app,server,core}/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^[./]+/(dev|test|bench)(/|$)',
              message: 'Stand-ins are handed in by an entry point in dev/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,core}/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'structuredClone',
          'TextDecoder',
          'FinalizationRegistry',
          'Iterator',
        ].map(name => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'Segmenter',
          'Locale',
          'DisplayNames',
          'fromAsync',
          'throwIfAborted',
        ].map(property => ({ property, message: MISSING_IN_HERMES })),
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
