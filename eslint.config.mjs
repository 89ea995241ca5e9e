import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', '**/*.test.*'];

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...[
    'supportedValuesOf',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({
  ...api,
  message: 'Hermes lacks this API, or implements it incorrectly on iOS.',
}));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'dev/output/',
    'apps/mobile/android/',
    'apps/mobile/ios/',
  ]),
  { files: ['apps/mobile/**', 'dev/app/**'], extends: [expoConfig] },
  typescriptEslint.configs.strict,
  { rules: { eqeqeq: 'error' } },
  {
    name: 'typed source',
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, '**/*.config.*'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'production code',
    files: ['apps/*/src/**', 'apps/mobile/index.ts', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)(/|$)',
              message: 'Production code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
  {
    name: 'code that runs on Hermes',
    files: ['apps/mobile/src/**', 'apps/mobile/index.ts', 'packages/**', 'dev/app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: 'Hermes lacks Temporal; use date-fns.' },
      ],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
    },
  },
);
