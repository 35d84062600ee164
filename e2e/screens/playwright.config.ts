import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screens',
  globalSetup: './seedDemo.ts',
  use: {
    ...baseConfig.use,
    screenshot: 'off',
    // Hinting spaces small text unevenly, and phones do not apply it.
    launchOptions: { ...baseConfig.use.launchOptions, args: ['--font-render-hinting=none'] },
  },
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
});
