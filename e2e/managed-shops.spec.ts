import { createListing, createOrder } from './support/scenarios';
import { chooseRowAction, createSeller, fillListingForm, pressButton } from './support/selling';
import { expect, test } from './support/test';

const SHOP_NAME = 'Second Bloom';

async function createShop(api, managedStatus) {
  const seller = await createSeller(api);
  const staff = await api.createAccount({ role: 'staff' });
  const listing = await createListing(api, seller);
  await api.send('PATCH', '/shops/mine', { name: SHOP_NAME }, seller);
  if (managedStatus !== 'none') {
    await api.send('PUT', '/shops/mine/management', undefined, seller);
  }
  if (managedStatus === 'active') {
    await api.post(`/staff/shops/${listing.shopId}/decide`, { decision: 'approve' }, staff);
  }
  return {
    seller,
    staff,
    listing,
    shopScreen: { screen: 'MyShop', params: { shopId: listing.shopId } },
  };
}

test('a seller requests a managed shop and staff approve and open it', async ({ api, openApp }) => {
  const { seller, staff } = await createShop(api, 'none');
  const sellerPage = await openApp(seller, { screen: 'MyShop' });
  await sellerPage.getByRole('switch', { name: 'Manage my shop for me' }).click();
  await pressButton(sellerPage, 'Send request');
  await expect(sellerPage.getByRole('switch')).toBeChecked();

  const staffPage = await openApp(staff, { screen: 'ManagedShops' });
  await pressButton(staffPage, `Approve ${SHOP_NAME}`);
  await pressButton(staffPage, 'See managed shops');
  await staffPage.getByRole('button', { name: SHOP_NAME }).click();

  await expect(staffPage.getByText(`Managing ${SHOP_NAME}`)).toBeVisible();
});

test('staff decline a request with a reason', async ({ api, openApp }) => {
  const { seller, staff } = await createShop(api, 'requested');
  const page = await openApp(staff, { screen: 'ManagedShops' });

  await pressButton(page, `Decline ${SHOP_NAME}`);
  await page.getByRole('radio', { name: 'Team is full' }).click();
  await pressButton(page, 'Decline request');

  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect((await api.get('/shops/mine', seller)).managedStatus).toBe('none');
});

test('a staff listing goes on sale when the seller confirms its price', async ({
  api,
  openApp,
}) => {
  const { seller, staff, shopScreen } = await createShop(api, 'active');
  const staffPage = await openApp(staff, shopScreen);
  await pressButton(staffPage, 'List an item');
  await fillListingForm(staffPage, { title: 'Linen shirt', price: '30' });
  await pressButton(staffPage, 'Send to seller');
  await expect(staffPage.getByRole('heading', { name: 'Sent to the seller' })).toBeVisible();

  const sellerPage = await openApp(seller, { screen: 'MyShop' });
  await pressButton(sellerPage, 'Confirm $30.00 for Linen shirt');

  await expect(sellerPage.getByRole('radio', { name: 'Active 2' })).toBeVisible();
});

test('a staff price that the seller declines changes nothing', async ({ api, openApp }) => {
  const { seller, staff, shopScreen } = await createShop(api, 'active');
  const staffPage = await openApp(staff, shopScreen);
  await chooseRowAction(staffPage, 'Floral sundress', 'Edit');
  await staffPage.getByRole('textbox', { name: 'Price' }).fill('42');
  await pressButton(staffPage, 'Save changes');
  await expect(staffPage.getByText('$42.00 proposed')).toBeVisible();

  const sellerPage = await openApp(seller, { screen: 'MyShop' });
  await pressButton(sellerPage, 'Decline $42.00 for Floral sundress');

  await expect(sellerPage.getByText('1 price to confirm')).toBeHidden();
  await expect(sellerPage.getByText('$50.00 · 1 left')).toBeVisible();
});

test('switching off ends the access of staff who have the shop open', async ({ api, openApp }) => {
  const { seller, staff, listing, shopScreen } = await createShop(api, 'active');
  const staffPage = await openApp(staff, shopScreen);
  await expect(
    staffPage.getByRole('button', { name: 'Options for Floral sundress' }),
  ).toBeVisible();
  const sellerPage = await openApp(seller, { screen: 'MyShop' });
  await sellerPage.getByRole('switch').click();
  await pressButton(sellerPage, 'Switch off');
  await expect(sellerPage.getByRole('switch')).not.toBeChecked();

  await chooseRowAction(staffPage, 'Floral sundress', 'Pause');

  await expect(staffPage.getByText('We can’t find this')).toBeVisible();
  expect((await api.get(`/listings/${listing.id}`, seller)).state).toBe('active');
});

test('staff are led to the managed shop whose order is waiting', async ({ api, openApp }) => {
  const { seller, staff, listing } = await createShop(api, 'active');
  await createOrder(api, 'paid', { seller, listing });
  const page = await openApp(staff, { screen: 'ManagedShops' });

  await page.getByRole('tab', { name: 'Managed · 1 order' }).click();
  await page.getByRole('button', { name: /Second Bloom.*1 order waiting/ }).click();
  await page.getByRole('button', { name: 'Orders 1 order waiting' }).click();

  await expect(page.getByRole('button', { name: 'Accept Floral sundress' })).toBeVisible();
});
