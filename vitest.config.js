import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/build-workers.ts',
    env: { ORT_DISABLE_TELEMETRY: '1' },
    // Many tests run the real models, which use every core themselves.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
