import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

const IMPORT_GROUPS = [
  ['^\\u0000'],
  ['^node:'],
  ['^react$', '^react-native$', '^@?react'],
  ['^@?\\w'],
  ['^@home-equipment/'],
  ['^@app/'],
  ['^\\.\\.'],
  ['^\\.'],
];

export default ts.config(
  { ignores: ['dist', '.cache', 'test-results', 'App/ios', 'App/android'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      'simple-import-sort/imports': ['error', { groups: IMPORT_GROUPS }],
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['App/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['**/*.{js,cjs}', ...TESTS],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
