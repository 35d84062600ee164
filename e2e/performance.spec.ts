import { getCard } from './support/listings';
import { createListing } from './support/scenarios';
import { expect, test } from './support/test';

const PAGE_SIZE = 20;
const CARD_COUNT = 1000;
const MAX_MOUNTED_CARD_COUNT = 40;
// What the app loads once per launch, whatever the screen.
const SESSION_PATHS = ['/config', '/me', '/badges'];

/** Returns a buyer whose Home has one full page: "Dress 20" down to "Dress 1". */
async function createFullPage(api) {
  const seller = await api.createAccount();
  for (let number = 1; number <= PAGE_SIZE; number++) {
    await createListing(api, seller, { title: `Dress ${number}`, description: 'Worn twice.' });
  }
  return api.createAccount();
}

const getApiPaths = (page, apiUrl) =>
  page.evaluate(
    origin =>
      performance
        .getEntriesByType('resource')
        .map(entry => new URL(entry.name))
        .filter(url => url.origin === origin)
        .map(url => url.pathname),
    apiUrl,
  );

/** Runs in the page, and records when the tap happens and each element first exists. */
function recordTimes() {
  const firstTimes = (window.firstTimes = {});
  const recordTime = name => (firstTimes[name] ??= Math.round(performance.now()));
  const conditions = {
    cards: () => document.querySelector('[aria-label^="Dress 20, "]'),
    heading: () => [...document.querySelectorAll('[role=heading]')].some(hasListingTitle),
    description: () => document.body?.textContent.includes('Worn twice.'),
  };
  const hasListingTitle = element => element.textContent === 'Dress 20';
  document.addEventListener('click', () => recordTime('click'), true);
  new MutationObserver(() => {
    Object.keys(conditions)
      .filter(name => conditions[name]())
      .forEach(recordTime);
  }).observe(document, { childList: true, subtree: true });
}

test('a Home page takes one API call and only thumbnails', async ({ api, server, openApp }) => {
  const page = await openApp(await createFullPage(api));

  await expect(getCard(page, 'Dress 20').locator('img')).toBeAttached();
  await page.waitForLoadState('networkidle');

  const paths = await getApiPaths(page, server.apiUrl);
  const screenPaths = paths.filter(path => !SESSION_PATHS.includes(path));
  expect(screenPaths.filter(path => !path.endsWith('/thumbnail'))).toEqual(['/feed/for-you']);
});

test('scrolling 1,000 cards keeps a bounded number mounted', async ({ api, openApp }) => {
  test.slow();
  const buyer = await api.createAccount();
  await createListing(api, await api.createAccount());
  const [card] = (await api.get('/feed/for-you', buyer)).items;
  const page = await openApp(buyer, { screen: 'Saved' });
  await page.route('**/saved-listings*', route => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => {
      const number = offset + index + 1;
      return { ...card, id: String(number), title: `Dress ${number}` };
    });
    const nextCursor = offset + PAGE_SIZE < CARD_COUNT ? String(offset + PAGE_SIZE) : null;
    return route.fulfill({ json: { items, nextCursor } });
  });
  await page.reload();
  await getCard(page, 'Dress 1').hover();

  let maxMountedCount = 0;
  while (!(await getCard(page, `Dress ${CARD_COUNT}`).isVisible())) {
    await page.mouse.wheel(0, 2000);
    maxMountedCount = Math.max(maxMountedCount, await page.getByRole('checkbox').count());
  }

  console.log(`At most ${maxMountedCount} cards were mounted.`);
  expect(maxMountedCount).toBeGreaterThan(0);
  expect(maxMountedCount).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('reports the time to the first cards and to an open listing', async ({ api, openApp }) => {
  const page = await openApp(await createFullPage(api));
  const card = getCard(page, 'Dress 20');
  await expect(card).toBeVisible();
  await page.addInitScript(recordTimes);

  await page.reload();
  await card.click();

  await expect(page.getByText('Worn twice.')).toBeVisible();
  const { cards, click, heading, description } = await page.evaluate('window.firstTimes');
  console.log(
    `First cards: ${cards} ms after launch. Listing: drawn ${heading - click} ms after the tap, ` +
      `complete after ${description - click} ms.`,
  );
});
