import { checkSheetPosition, NARROW_VIEWPORT, waitUntilIdle } from './support/audits';
import { createListing } from './support/scenarios';
import { expect, test } from './support/test';

const LARGE_TEXT = { viewport: NARROW_VIEWPORT, fontScale: 2 };
const FILTER_SHEET = { ...LARGE_TEXT, screen: 'Search', params: { shouldOpenFilters: true } };

for (const [screen, name] of [
  ['Welcome', 'Create account'],
  ['SignIn', 'Send code'],
]) {
  test(`${screen} shows “${name}” without scrolling`, async ({ openApp }) => {
    const page = await openApp(null, { ...LARGE_TEXT, screen });

    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  });
}

test('a sheet that is taller than the phone pins its action', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), FILTER_SHEET);

  await expect(page.getByRole('button', { name: 'Show results' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('City')).not.toBeInViewport();
});

test('a sheet that is taller than the phone opens fully', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), FILTER_SHEET);

  await expect(page.getByRole('dialog')).toBeVisible();
  await checkSheetPosition(page);
});

test('submitting a sheet scrolls to its first error', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), FILTER_SHEET);
  await page.getByLabel('Lowest price').fill('abc');
  await page.getByRole('checkbox', { name: 'Fashion' }).click();
  await waitUntilIdle(page);

  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('every state chip of My shop fits the width of the phone', async ({ api, openApp }) => {
  const seller = await api.createAccount();
  await createListing(api, seller);
  const page = await openApp(seller, { ...LARGE_TEXT, screen: 'MyShop' });

  const { x, width } = await page.getByRole('radio', { name: 'Drafts' }).boundingBox();

  expect(x + width).toBeLessThanOrEqual(NARROW_VIEWPORT.width);
});
