import { getCard } from './support/listings';
import { createListing } from './support/scenarios';
import { expect, test } from './support/test';

async function createCatalogue(api) {
  const seller = await api.createAccount();
  await createListing(api, seller, { title: "Levi's 501", priceMinor: 4000 });
  await createListing(api, seller, { title: 'Silk dress', priceMinor: 9000, condition: 'new' });
  await createListing(api, seller, { title: 'Crème brûlée recipes', category: 'books' });
  return api.createAccount();
}

async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test('a member searches as she types', async ({ api, openApp }) => {
  const page = await openApp(await createCatalogue(api));

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await expect(getCard(page, 'Silk dress')).toBeVisible();
  await page.getByRole('searchbox').pressSequentially('creme bru');

  await expect(getCard(page, 'Silk dress')).toBeHidden();
  await expect(getCard(page, 'Crème brûlée recipes')).toBeVisible();
});

test('a recent search survives a restart and runs again', async ({ api, openApp }) => {
  const page = await openApp(await createCatalogue(api), { screen: 'Search' });
  await submitSearch(page, 'Levi’s');

  await page.reload();
  await page.getByRole('button', { name: 'Levi’s', exact: true }).click();

  await expect(getCard(page, "Levi's 501")).toBeVisible();
  await expect(getCard(page, 'Silk dress')).toBeHidden();
});

test('filters narrow the results and each chip removes one', async ({ api, openApp }) => {
  const page = await openApp(await createCatalogue(api));

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Clothes' }).click();
  await page.getByLabel('Highest price').fill('60,50');
  await page.getByLabel('City').fill(' AUSTIN ');
  await page.getByRole('button', { name: 'Show results' }).click();
  await expect(getCard(page, 'Silk dress')).toBeHidden();
  await expect(getCard(page, "Levi's 501")).toBeVisible();
  await page.getByRole('button', { name: 'Remove filter: Up to $60.50' }).click();

  await expect(getCard(page, 'Silk dress')).toBeVisible();
  await expect(getCard(page, 'Crème brûlée recipes')).toBeHidden();
});

test('a reversed price range is explained in the sheet', async ({ api, openApp }) => {
  const params = { shouldOpenFilters: true };
  const page = await openApp(await api.createAccount(), { screen: 'Search', params });

  await page.getByLabel('Lowest price').fill('50');
  await page.getByLabel('Highest price').fill('5');
  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(page.getByText('This is below the lowest price.')).toBeVisible();
});

test('Clear filters keeps her words after nothing is found', async ({ api, openApp }) => {
  const page = await openApp(await createCatalogue(api));
  await page.getByRole('tab', { name: 'Categories' }).click();
  await page.getByRole('button', { name: 'Books' }).click();
  await submitSearch(page, 'dresses');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getCard(page, 'Silk dress')).toBeVisible();
  await expect(getCard(page, "Levi's 501")).toBeHidden();
});

test('Clear filters clears her words when no filter is set', async ({ api, openApp }) => {
  const page = await openApp(await createCatalogue(api), { screen: 'Search' });
  await submitSearch(page, 'snowboard');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('scrolling loads the results beyond the first page', async ({ api, openApp }) => {
  const seller = await api.createAccount();
  for (let index = 0; index < 25; index += 1) {
    await createListing(api, seller, { title: `Scarf ${index}` });
  }
  const params = { categories: ['clothes'] };
  const page = await openApp(await api.createAccount(), { screen: 'Search', params });
  await getCard(page, 'Scarf 24').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getCard(page, 'Scarf 0')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
