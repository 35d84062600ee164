import { createApi } from '../support/api';
import { waitUntilIdle } from '../support/audits';
import { expect, test as base } from '../support/test';
import { holdRequest } from './responses';
import { type Scene, TAB_NAMES } from './scene';

// What the app needs to get past its launch screen, which the path '*' leaves alone.
const LAUNCH_PATHS = ['/config', '/me', '/health'];

async function signIn(api, member) {
  if (member === null) {
    return null;
  }
  if (member === 'newcomer') {
    return api.createAccount({ displayName: 'Lena Fischer' });
  }
  const { accounts } = await api.get('/dev/panel');
  const user = accounts.find(({ name }) => name.startsWith(member));
  const { token } = await api.post('/dev/panel/sessions', { userId: user.id });
  return { token, user };
}

function matchesPath(pattern, { pathname }) {
  return pattern === '*'
    ? !LAUNCH_PATHS.includes(pathname) && !pathname.startsWith('/media/')
    : new RegExp(`^${pattern.replace(':id', '[^/]+')}$`).test(pathname);
}

/** Returns a function that waits until the page has loaded its data and photos and is idle. */
function trackLoading(page) {
  const pendingRequests = new Set();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  return async function waitUntilLoaded() {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(async () => {
      await waitUntilIdle(page);
      expect(pendingRequests.size).toBe(0);
    }).toPass({ intervals: [0], timeout: 30_000 });
  };
}

export const test = base.extend({
  server: [
    async ({}, provide) => provide({ apiUrl: process.env.SCREENSHOTS_API_URL }),
    { scope: 'worker' },
  ],

  /** The API of the demo marketplace, which all workers share. */
  api: async ({ server }, provide) => provide(createApi(server.apiUrl)),

  /** Brings a new phone into the state of `scene`, and returns its page. */
  openScene: async ({ api, openApp }, provide) => {
    const pages = [];
    await provide(async (scene: Scene, contextOptions = {}) => {
      const { screen, responses = {}, steps = [] } = scene;
      const account = await signIn(api, scene.member);
      const params =
        typeof scene.params === 'function' ? await scene.params({ api, account }) : scene.params;
      let waitUntilLoaded;
      const page = await openApp(account, {
        ...(TAB_NAMES.includes(screen)
          ? { screen: 'Tabs', params: { screen, params } }
          : { screen, params }),
        ...contextOptions,
        device: scene.device,
        async beforeLoad(newPage) {
          waitUntilLoaded = trackLoading(newPage);
          for (const [pattern, handleRoute] of Object.entries(responses)) {
            await newPage.route(
              url => url.origin === api.apiUrl && matchesPath(pattern, url),
              handleRoute,
            );
          }
        },
      });
      pages.push(page);
      if (Object.values(responses).includes(holdRequest)) {
        await page.getByRole('button').first().waitFor();
        await page.getByRole('progressbar').first().waitFor();
        await waitUntilIdle(page);
        return page;
      }
      await page.getByRole('button').or(page.getByRole('heading')).first().waitFor();
      await waitUntilLoaded();
      for (const runStep of steps) {
        await runStep({ page, api, account });
        await waitUntilLoaded();
      }
      if (scene.expectedText) {
        await expect(page.getByText(scene.expectedText).last()).toBeVisible();
        await waitUntilLoaded();
      }
      return page;
    });
    await Promise.all(pages.map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
  },
});
