import { configDefaults, defineConfig } from 'vitest/config';

const needsCluster = process.env.TEST_POSTGRES_URL ? [] : ['**/*.postgres.test.ts'];

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tests}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'tests/e2e/**', ...needsCluster],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
