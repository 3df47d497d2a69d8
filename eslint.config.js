import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/testing/**'];

/** Keeps a workspace from importing the others that are named. */
function boundary(workspace, forbidden) {
  const regex = `^(@miradouro/|(\\.\\./)+)(${forbidden.join('|')})(/|$)`;
  const message = `${workspace}/ may not import ${forbidden.join(', ')}.`;
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,generated,.next,.expo,ios,android,test-results}/', '**/*-env.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['{mobile,server,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  boundary('domain', ['server', 'mobile', 'dev']),
  boundary('server', ['mobile', 'dev']),
  boundary('mobile', ['server', 'dev']),
);
