import { restartApp } from './support/device';
import { swipeLeft } from './support/gestures';
import { getCard, getHeart } from './support/listings';
import { createListing, createOrder } from './support/scenarios';
import { expect, test } from './support/test';

const TITLE = 'Floral sundress';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function createSale(api, values = {}) {
  const seller = await api.createAccount();
  const buyer = await api.createAccount();
  return { seller, buyer, listing: await createListing(api, seller, values) };
}

test('a buyer goes from a card to the shop, buyer protection and checkout', async ({
  api,
  openApp,
}) => {
  const { buyer, listing } = await createSale(api, { size: 'S', description: 'Worn twice.' });
  const page = await openApp(buyer);

  await getCard(page, TITLE).click();
  await expect(page.getByText('Worn twice.')).toBeVisible();
  await getButton(page, `Visit ${listing.shop.name}`).click();
  await expect(page.getByRole('heading', { name: listing.shop.name })).toBeVisible();
  await expect(getCard(page, TITLE)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Buyer protection' }).click();
  await expect(page.getByRole('heading', { name: /buyer protection/i }).first()).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Buy').click();

  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
});

test('a listing is drawn from its card before the server answers', async ({ api, openApp }) => {
  const { buyer, listing } = await createSale(api);
  const page = await openApp(buyer);
  await page.route(`**/listings/${listing.id}`, () => {});

  await getCard(page, TITLE).click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
});

test('a swipe shows the next photo and a tap enlarges it', async ({ api, openApp }) => {
  const seller = await api.createAccount();
  const photoUrls = [await api.uploadPhoto(seller), await api.uploadPhoto(seller)];
  const { id } = await createListing(api, seller, { photoUrls });
  const page = await openApp(seller, { screen: 'ListingDetail', params: { listingId: id } });
  const firstPhoto = getButton(page, 'Enlarge photo 1 of 2');
  await expect(firstPhoto.locator('img')).toHaveCount(1);

  await swipeLeft(firstPhoto);
  await expect(page.getByText('2 / 2')).toBeVisible();
  await getButton(page, 'Enlarge photo 2 of 2').click();

  await expect(getButton(page, 'Previous photo')).toBeEnabled();
  await expect(getButton(page, 'Next photo')).toBeDisabled();
});

for (const action of ['Buy', 'Message seller']) {
  test(`${action} sends an unverified member to Verification`, async ({ api, openApp }) => {
    await createSale(api);
    const page = await openApp(await api.createAccount({ verification: 'none' }));

    await getCard(page, TITLE).click();
    await getButton(page, action).click();

    await expect(page.getByRole('heading', { name: 'Verification' })).toBeVisible();
  });
}

test('a seller finds her listing under New and can edit but not buy it', async ({
  api,
  openApp,
}) => {
  const { seller } = await createSale(api);
  const page = await openApp(seller);

  await getButton(page, 'See what’s new').click();
  await getCard(page, TITLE).click();
  await expect(getButton(page, 'Edit listing')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeHidden();
  await getButton(page, 'Edit listing').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
});

test('food appears under Made by members, with its preparation date', async ({ api, openApp }) => {
  const food = { title: 'Lemon cake', category: 'food', condition: 'new' };
  const prepDate = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  const { seller, buyer } = await createSale(api, { ...food, prepDate });
  await createListing(api, seller);
  const page = await openApp(buyer);

  await page.getByRole('tab', { name: 'Categories' }).click();
  await expect(getCard(page, TITLE)).toBeHidden();
  await getCard(page, 'Lemon cake').click();

  await expect(page.getByText(/^Preparation date: /)).toBeVisible();
  await expect(page.getByText('ships within 24h')).toBeVisible();
});

test('a heart on a listing shows on its card and in Saved', async ({ api, openApp }) => {
  const { buyer } = await createSale(api);
  const page = await openApp(buyer);
  await getCard(page, TITLE).click();
  await expect(getButton(page, 'Buy')).toBeEnabled();

  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PUT'),
    getHeart(page, TITLE).click(),
  ]);
  await getButton(page, 'Back').click();
  await expect(getHeart(page, TITLE)).toBeChecked();
  await getButton(page, 'Saved items').click();

  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expect(getCard(page, TITLE)).toBeVisible();
});

test('a saved item that has sold is marked and cannot be bought', async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createSale(api);
  await api.send('PUT', `/saved-listings/${listing.id}`, undefined, buyer);
  await createOrder(api, 'paid', { seller, listing });
  const page = await openApp(buyer, { screen: 'Saved' });

  await getCard(page, `${TITLE}, Sold`).click();

  await expect(page.getByText('This item has sold')).toBeVisible();
  await expect(getButton(page, 'Sold')).toBeDisabled();
});

test('a listing that was deleted after its card loaded says so', async ({ api, openApp }) => {
  const { seller, buyer, listing } = await createSale(api);
  const page = await openApp(buyer);
  await expect(getCard(page, TITLE)).toBeVisible();
  await api.send('DELETE', `/listings/${listing.id}`, undefined, seller);

  await getCard(page, TITLE).click();

  await expect(page.getByText('This listing is no longer available.')).toBeVisible();
});

test('cached pages open after an offline restart', async ({ api, openApp }) => {
  const { buyer } = await createSale(api, { description: 'Worn twice.' });
  const page = await openApp(buyer);
  await getCard(page, TITLE).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Worn twice.'));

  await restartApp(page, { isOffline: true });
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await getCard(page, TITLE).click();

  await expect(page.getByText('Worn twice.')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
});
