import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const FIREBASE = { regex: '^@?firebase', message: 'Inside src/, only services/ imports Firebase.' };
const REACT = { regex: '^react', message: 'domain/ is shared with functions/ and has no React.' };

/** Forbids imports from dev/, from each of `directories`, and of each of `packages`. */
function restrictImports(files, directories, packages = []) {
  const regex = `^\\.\\.?/(.*/)?(${['dev', ...directories].join('|')})/`;
  const message =
    'Imports point one way: screens, components, hooks and context, services, domain.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...packages] }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'functions/lib', 'dev/functions/lib', '.dev-data']),
  javascript.configs.recommended,
  {
    files: ['**/*.js'],
    ignores: ['index.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.node.json'] } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports(['functions/src/**', 'scripts/**', 'index.js'], []),
  restrictImports(['src/**'], [], [FIREBASE]),
  restrictImports(['src/components/**'], ['screens'], [FIREBASE]),
  restrictImports(['src/hooks/**', 'src/context/**'], ['screens', 'components'], [FIREBASE]),
  restrictImports(['src/services/**'], ['screens', 'components', 'hooks', 'context']),
  restrictImports(
    ['src/domain/**'],
    ['screens', 'components', 'hooks', 'context', 'services'],
    [FIREBASE, REACT],
  ),
  {
    // Hermes lacks these APIs. Node and Chromium have them, so no test would fail.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
        { object: 'Object', property: 'groupBy' },
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
      ],
    },
  },
);
