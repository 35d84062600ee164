import { NARROW_VIEWPORT, waitUntilIdle } from './support/audits';
import { pickDate } from './support/pickers';
import { createListing, createOrder } from './support/scenarios';
import { chooseRowAction, createSeller, pressButton } from './support/selling';
import { expect, test } from './support/test';

const TITLE = 'Floral sundress';

function formatUtcDate(dayOffset) {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

async function openShopWithListing(api, openApp) {
  const seller = await createSeller(api);
  await createListing(api, seller);
  return openApp(seller, { screen: 'MyShop' });
}

test('a seller pauses and resumes a listing', async ({ api, openApp }) => {
  const page = await openShopWithListing(api, openApp);

  await chooseRowAction(page, TITLE, 'Pause');
  await page.getByRole('radio', { name: 'Paused 1' }).click();
  await chooseRowAction(page, TITLE, 'Resume');

  await expect(page.getByRole('radio', { name: 'Active 1' })).toBeVisible();
  await expect(page.getByText('Nothing is paused')).toBeVisible();
});

test('a seller restocks a sold-out listing', async ({ api, openApp }) => {
  const { seller } = await createOrder(api, 'paid');
  const page = await openApp(seller, { screen: 'MyShop' });

  await page.getByRole('radio', { name: 'Sold out 1' }).click();
  await chooseRowAction(page, TITLE, 'Restock');
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Put back on sale');

  await page.getByRole('radio', { name: 'Active 1' }).click();
  await expect(page.getByText('$50.00 · 2 left')).toBeVisible();
});

test('a baker puts expired food back on sale with a new date', async ({ api, openApp }) => {
  const seller = await createSeller(api);
  const food = { title: 'Lemon cake', category: 'food', prepDate: formatUtcDate(1) };
  const { id } = await createListing(api, seller, food);
  await api.advanceClock({ days: 2 });
  const page = await openApp(seller, { screen: 'MyShop' });

  await page.getByRole('radio', { name: 'Paused 1' }).click();
  await chooseRowAction(page, 'Lemon cake', 'Set a new date');
  await pickDate(page, 'Preparation date', formatUtcDate(4));
  await pressButton(page, 'Put back on sale');

  await expect(page.getByRole('radio', { name: 'Active 1' })).toBeVisible();
  expect((await api.get(`/listings/${id}`, seller)).prepDate).toBe(formatUtcDate(4));
});

test('a seller deletes a listing', async ({ api, openApp }) => {
  const page = await openShopWithListing(api, openApp);

  await chooseRowAction(page, TITLE, 'Delete');
  await pressButton(page, 'Delete listing');

  await expect(page.getByRole('radio', { name: 'Active 0' })).toBeVisible();
  await expect(page.getByText('Nothing on sale yet')).toBeVisible();
});

test('a listing with an open order is paused instead of deleted', async ({ api, openApp }) => {
  const seller = await createSeller(api);
  const listing = await createListing(api, seller, { quantity: 2 });
  await createOrder(api, 'paid', { seller, listing });
  const page = await openApp(seller, { screen: 'MyShop' });

  await chooseRowAction(page, TITLE, 'Delete');
  await pressButton(page, 'Delete listing');
  await pressButton(page, 'Pause listing');

  await expect(page.getByRole('radio', { name: 'Paused 1' })).toBeVisible();
});

test('a seller renames her shop', async ({ api, openApp }) => {
  const page = await openShopWithListing(api, openApp);

  await pressButton(page, 'Rename shop');
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Second Bloom');
  await pressButton(page, 'Save name');

  await expect(page.getByText('Second Bloom')).toBeVisible();
});

test('a seller with earnings is asked for a payout account and adds one', async ({
  api,
  openApp,
}) => {
  const { seller } = await createOrder(api, 'completed');
  const page = await openApp(seller, { screen: 'MyShop' });
  await expect(page.getByText('We need your bank account to send $45.00.')).toBeVisible();

  await pressButton(page, 'Add account');
  await page.getByRole('textbox', { name: 'Account number' }).fill('0001 2345-6789');
  await pressButton(page, 'Save account');

  await expect(page.getByRole('button', { name: 'Payout account •••• 6789' })).toBeVisible();
  await expect(page.getByText('Tell us where to pay you')).toBeHidden();
});

test('an account that the bank refuses gets its reason beside the field', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await createSeller(api), { screen: 'PayoutAccount' });

  await page.getByRole('textbox', { name: 'Account number' }).fill('12340000');
  await pressButton(page, 'Save account');

  await expect(page.getByRole('alert')).toHaveText(
    'The bank didn’t recognise this account number.',
  );
});

test('the selected state chip scrolls into view on a narrow phone', async ({ api, openApp }) => {
  const seller = await api.createAccount();
  await createListing(api, seller);
  const page = await openApp(seller, { screen: 'MyShop', viewport: NARROW_VIEWPORT });
  const draftsChip = page.getByRole('radio', { name: 'Drafts' });
  await draftsChip.waitFor();
  await waitUntilIdle(page);

  // A real click would scroll the chip into view by itself.
  await draftsChip.dispatchEvent('click');

  await expect(draftsChip).toBeInViewport({ ratio: 1 });
});
