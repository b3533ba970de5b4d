import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const forbidImports = (folder, ...packages) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': ['error', { paths: packages.map((name) => `@shelf-audit/${name}`) }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'data/', 'test-results/', 'training/']),
  {
    ignores: ['frontend/**'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['console/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['frontend/**'],
    extends: [expo],
    // The type checker resolves imports, the `@/` alias and platform suffixes included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  forbidImports('core', 'vision', 'backend'),
  forbidImports('vision', 'backend'),
  forbidImports('console', 'vision', 'backend'),
  forbidImports('frontend', 'vision', 'backend'),
);
