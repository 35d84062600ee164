import { test as base, expect } from '@playwright/test';

import { createApi } from './api';
import { startServer } from './server';

// Chromium logs every refused or failed request, which journeys provoke on purpose.
const NETWORK_LOG = /^Failed to load resource/;

export const test = base.extend({
  server: [
    async ({}, provide, workerInfo) => {
      const server = await startServer(workerInfo.parallelIndex);
      await provide(server);
      server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  /** The API of an empty marketplace. */
  api: async ({ server }, provide) => {
    const api = createApi(server.apiUrl);
    await api.post('/dev/reset');
    await provide(api);
  },

  /**
   * Opens the app on a new phone, signed in as `account` (null for signed out), and returns its
   * page. `beforeLoad` receives the page before the app loads. A console error on any phone
   * fails the test, unless it matches `expectedError`.
   */
  openApp: async ({ browser, server, baseURL }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(
      async (
        account,
        {
          screen,
          params,
          device = {},
          fontScale = 1,
          beforeLoad,
          expectedError,
          ...contextOptions
        } = {},
      ) => {
        const storedValues = {
          'preview:device': JSON.stringify({ state: device, version: 0 }),
          ...(account && { 'preview:token': account.token, 'session:user-id': account.user.id }),
        };
        const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
        const context = await browser.newContext({
          storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error.stack));
        page.on('console', message => {
          const text = message.text();
          if (message.type() === 'error' && !NETWORK_LOG.test(text) && !expectedError?.test(text)) {
            errors.push(text);
          }
        });
        const query = new URLSearchParams({
          apiUrl: server.apiUrl,
          fontScale,
          ...(screen && { screen, params: JSON.stringify(params ?? {}) }),
        });
        await beforeLoad?.(page);
        await page.goto(`/?${query}`);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
