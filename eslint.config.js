import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

function forbidImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const APP = {
  group: ['@/*', '**/mobile/**', '@social-plans/mobile'],
  message: 'Imports run mobile → core ← server.',
};
const SERVER = { group: ['**/server/**', '@social-plans/server'], message: APP.message };
const SCHEMAS = {
  group: ['@social-plans/core/contract', '**/contract', '**/contract/*', 'zod'],
  allowTypeImports: true,
  message: 'Take only types from the contract, which keeps zod out of the app.',
};

export default defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/', 'mobile/ios/', 'mobile/android/'],
  },
  { files: ['mobile/**'], extends: [expo] },
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // tsc checks imports, and these rules would parse React Native itself on every run.
    files: ['mobile/**'],
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'export',
        'named',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    // A schema's type is inferred from it, so the contract's helpers cannot state theirs.
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'core/src/contract/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  forbidImports(['core/**/*.ts'], [APP, SERVER, SCHEMAS]),
  forbidImports(['core/src/contract/**'], [APP, SERVER]),
  forbidImports(['server/**/*.ts'], [APP]),
  forbidImports(['mobile/**/*.{ts,tsx}'], [SERVER, SCHEMAS]),
]);
