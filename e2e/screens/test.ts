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

function isLoadingScene({ responses = {} }: Scene) {
  return Object.values(responses).includes(holdRequest);
}

/** Installs the scene's handlers. Returns a function that waits until the page has settled. */
async function interceptRequests(page, scene: Scene, apiUrl) {
  const pendingRequests = new Set();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  for (const [pattern, handleRoute] of Object.entries(scene.responses ?? {})) {
    await page.route(
      url => url.origin === apiUrl && matchesPath(pattern, url),
      route =>
        handleRoute === holdRequest ? pendingRequests.delete(route.request()) : handleRoute(route),
    );
  }
  return async function waitUntilSettled() {
    if (!isLoadingScene(scene)) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    }
    await expect(async () => {
      await waitUntilIdle(page);
      expect(pendingRequests.size).toBe(0);
    }).toPass({ intervals: [0], timeout: 30_000 });
  };
}

function findText(page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Brings what proves the scene's state into view, if large text has pushed it out. */
export async function scrollToState(page, scene: Scene) {
  if (scene.expectedText) {
    await findText(page, scene.expectedText).last().scrollIntoViewIfNeeded();
  } else if (isLoadingScene(scene)) {
    await page
      .getByRole('progressbar')
      .first()
      .evaluate(element => {
        if (element.getBoundingClientRect().top > innerHeight * 0.75) {
          element.scrollIntoView({ block: 'center' });
        }
      });
  }
}

/** Fails unless the screen on top shows the state that `scene` describes. */
export async function expectState(page, scene: Scene) {
  if (isLoadingScene(scene)) {
    await expect(page.getByRole('progressbar').first()).toBeVisible();
  }
  if (scene.expectedText) {
    await expect(findText(page, scene.expectedText).last()).toBeVisible();
  }
  if (scene.absentText) {
    await expect(findText(page, scene.absentText)).toHaveCount(0);
  }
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
      const { screen, steps = [] } = scene;
      const account = await signIn(api, scene.member);
      const params =
        typeof scene.params === 'function' ? await scene.params({ api, account }) : scene.params;
      let waitUntilSettled;
      const page = await openApp(account, {
        ...(TAB_NAMES.includes(screen)
          ? { screen: 'Tabs', params: { screen, params } }
          : { screen, params }),
        ...contextOptions,
        device: scene.device,
        expectedError: scene.expectedError,
        async beforeLoad(newPage) {
          waitUntilSettled = await interceptRequests(newPage, scene, api.apiUrl);
        },
      });
      pages.push(page);
      const firstElement =
        isLoadingScene(scene) && steps.length === 0
          ? page.getByRole('progressbar')
          : page.getByRole('button').or(page.getByRole('heading'));
      await firstElement.first().waitFor();
      await waitUntilSettled();
      for (const runStep of steps) {
        await runStep({ page, api, account });
        await waitUntilSettled();
      }
      await expectState(page, scene);
      await waitUntilSettled();
      return page;
    });
    await Promise.all(pages.map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
  },
});
