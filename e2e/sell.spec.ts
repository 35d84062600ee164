import { createListing, createOrder } from './support/scenarios';
import { chooseRowAction, createSeller, fillListingForm, pressButton } from './support/selling';
import { expect, test } from './support/test';

async function publishListing(page) {
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible();
}

async function listActiveItems(api, seller) {
  const shop = await api.get('/shops/mine', seller);
  return (await api.get(`/shops/${shop.id}/inventory`, seller)).items;
}

test('List another keeps the category and publishes a second listing', async ({ api, openApp }) => {
  const seller = await createSeller(api);
  const page = await openApp(seller, { screen: 'ListingForm' });
  await fillListingForm(page, { price: '19.99' });
  await publishListing(page);

  await pressButton(page, 'List another');
  await fillListingForm(page, { title: 'Linen shirt', category: null, price: '12,50' });
  await publishListing(page);

  expect(await listActiveItems(api, seller)).toMatchObject([
    { title: 'Linen shirt', category: 'clothes', priceMinor: 1250 },
    { title: 'Floral sundress', category: 'clothes', priceMinor: 1999 },
  ]);
});

test('an empty form names every missing field', async ({ api, openApp }) => {
  const page = await openApp(await createSeller(api), { screen: 'ListingForm' });

  await pressButton(page, 'Publish');

  await expect(page.getByRole('alert')).toHaveText([
    'Add at least one photo.',
    'Enter a title.',
    'Choose a category.',
    'Choose New or Pre-loved.',
    'Enter a price.',
  ]);
});

test('Publish asks for a first address', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), { screen: 'ListingForm' });
  await fillListingForm(page);

  await pressButton(page, 'Publish');

  await expect(page.getByRole('dialog', { name: 'Pickup address' })).toBeVisible();
});

test('a baker far from the server lists a batch for her own today', async ({ api, openApp }) => {
  const seller = await createSeller(api);
  const timezoneId = 'Pacific/Pago_Pago';
  const page = await openApp(seller, { screen: 'ListingForm', timezoneId });
  await fillListingForm(page, { title: 'Cupcakes', category: 'Food & desserts', condition: null });

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('24');
  await publishListing(page);

  const prepDate = new Date().toLocaleDateString('en-CA', { timeZone: timezoneId });
  expect(await listActiveItems(api, seller)).toMatchObject([{ prepDate, quantity: 24 }]);
});

test('publishing again after a lost response keeps one listing, with her later edit', async ({
  api,
  openApp,
}) => {
  const seller = await createSeller(api);
  const page = await openApp(seller, { screen: 'ListingForm' });
  await fillListingForm(page);
  await page.route(
    `${api.apiUrl}/listings`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText('Your draft is saved.');

  await page.getByRole('textbox', { name: 'Price' }).fill('45');
  await publishListing(page);

  expect(await listActiveItems(api, seller)).toMatchObject([{ priceMinor: 4500 }]);
});

test('a draft waits in My shop until it is discarded', async ({ api, openApp }) => {
  const page = await openApp(await createSeller(api), { screen: 'MyShop' });
  await pressButton(page, 'List an item');
  await page.getByRole('textbox', { name: 'Title' }).fill('Linen shirt');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Drafts 1' }).click();
  await page.getByRole('button', { name: 'Linen shirt' }).click();
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  await pressButton(page, 'Close');
  await expect(page.getByRole('radio', { name: 'Drafts 0' })).toBeVisible();
});

test('an edit shows in My shop', async ({ api, openApp }) => {
  const seller = await createSeller(api);
  await createListing(api, seller);
  const page = await openApp(seller, { screen: 'MyShop' });

  await chooseRowAction(page, 'Floral sundress', 'Edit');
  await page.getByRole('textbox', { name: 'Price' }).fill('42');
  await pressButton(page, 'Increase quantity');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('$42.00 · 2 left')).toBeVisible();
});

test('a sale during an edit shows the new stock and keeps her other changes', async ({
  api,
  openApp,
}) => {
  const seller = await createSeller(api);
  const listing = await createListing(api, seller, { quantity: 3 });
  const page = await openApp(seller, { screen: 'ListingForm', params: { listingId: listing.id } });
  await page.getByRole('textbox', { name: 'Title' }).fill('Navy sundress');
  await pressButton(page, 'Increase quantity');
  await createOrder(api, 'paid', { seller, listing });

  await pressButton(page, 'Save changes');

  await expect(page.getByRole('alert')).toContainText('The stock has just changed to 2.');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('2');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Navy sundress');
});

test('food cannot be marked pre-loved', async ({ api, openApp }) => {
  const page = await openApp(await createSeller(api), { screen: 'ListingForm' });
  await page.getByRole('radio', { name: 'Pre-loved' }).click();

  await page.getByRole('radio', { name: 'Food & desserts' }).click();

  await expect(page.getByRole('radio', { name: 'Pre-loved' })).toBeHidden();
});
