import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/{public,ios,android}', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,app,server}/src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Fastify plugins and hooks are async by contract, and React ignores what an event handler returns.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['core/src/**'],
    rules: forbidImports(
      ['@scanner/*', '**/app/**', '**/server/**', 'node:*', 'react*', 'expo*'],
      'Core is pure: it does no I/O and imports neither the app nor the server.',
    ),
  },
  {
    files: ['server/src/**'],
    rules: forbidImports(['@scanner/app', '../**/app/**'], 'Code that both sides need belongs in core.'),
  },
  {
    files: ['app/App.tsx', 'app/src/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: forbidImports(['@scanner/server', '../**/server/**'], 'Code that both sides need belongs in core.'),
  },
  {
    // Metro and Jest read their settings as CommonJS.
    files: ['app/*.js', 'app/test/native/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
);
