import { defineConfig } from '@playwright/test';
import which from 'which';

// E2E_PORT serves the built preview, and each worker's API takes one of the following ports.
const previewPort = Number(process.env.E2E_PORT ?? 8400);
// Set E2E_PREVIEW_URL to test a preview that is already running.
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  // e2e/screens has its own configuration.
  testIgnore: '**/e2e/screens/**',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${previewPort}`,
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${previewPort}`,
        port: previewPort,
        timeout: 300_000,
      },
});
