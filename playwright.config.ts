import { defineConfig } from '@playwright/test';
import { findBrowser } from './test/support/browser';

const port = process.env.PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test',
  workers: 1,
  // Undo and toasts run on real seconds, which a stalled machine can miss. A test that needed its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: await findBrowser() },
  },
  webServer: {
    command: 'node bin/lorito.js',
    url: `${baseURL}/health`,
    env: { PORT: port, LORITO_HOST: '127.0.0.1', LORITO_WORKERS: '1', LORITO_DOWNLOAD: 'off' },
    timeout: 180_000,
  },
});
