import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screens',
  globalSetup: './seedDemo.ts',
  use: { ...baseConfig.use, screenshot: 'off' },
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
});
