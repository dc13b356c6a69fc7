import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const ban = (message, ...group) => ({ group, message });
const direction = (...packages) =>
  ban(
    'Imports go one way: mobile → offline → domain ← server.',
    ...packages.flatMap((name) => [`@ngo/${name}`, `**/${name}/src/**`]),
  );
const noReact = ban('Only the app may use React and Expo.', 'react', 'react-*', 'expo', 'expo-*');
const noNode = {
  regex: `^(node:.*|better-sqlite3|${builtinModules.join('|')})$`,
  message: 'This code runs on phones, which have no Node.js.',
};
const restrictImports = (files, ...patterns) => ({
  files: [files],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.{cache,expo}',
    'apps/mobile/{android,ios}',
    'data',
    'test-results',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [expo],
    // The compiler checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'export',
        'named',
        'namespace',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // Metro and Jest load their configuration, lazy screens and mocks with require().
    files: ['apps/mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    'packages/domain/src/**',
    direction('offline', 'mobile', 'server'),
    noReact,
    noNode,
    ban('The domain does no I/O.', 'axios'),
  ),
  {
    files: ['packages/domain/src/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'setTimeout'] },
  },
  restrictImports('packages/offline/src/**', direction('mobile', 'server'), noReact, noNode),
  restrictImports('apps/server/src/**', direction('offline', 'mobile'), noReact),
  restrictImports('apps/mobile/src/**', direction('server'), noNode),
);
