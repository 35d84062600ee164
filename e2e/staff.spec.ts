import { CLAIM_TEXT } from './support/claims';
import { createListing, createOrder } from './support/scenarios';
import { expect, test } from './support/test';

test('a member cannot open the staff area', async ({ api, openApp }) => {
  const member = await api.createAccount();
  const page = await openApp(member, { screen: 'StaffHome' });

  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('button', { name: 'Blocked members' })).toBeVisible();
  await expect(page.getByText(/Staff/)).toBeHidden();
  await expect(api.get('/staff/queues', member)).rejects.toThrow('returned 404');
});

test('a new claim appears on the staff home and shows its messages', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'delivered');
  const thread = await api.post('/threads', { orderId: order.id }, buyer);
  await api.post(`/threads/${thread.id}/messages`, { body: 'The strap is torn' }, buyer);
  const page = await openApp(await api.createAccount({ role: 'staff' }));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Staff area' }).click();
  await expect(page.getByText('No claims are waiting')).toBeVisible();

  await api.post(
    '/claims',
    {
      orderId: order.id,
      reason: 'damaged',
      text: CLAIM_TEXT,
      photoUrls: [await api.uploadPhoto(buyer)],
    },
    buyer,
  );

  await expect(page.getByRole('button', { name: 'Claims, 1 waiting' })).toBeVisible();
  await page.getByRole('button', { name: 'Floral sundress' }).click();
  await page.getByRole('button', { name: 'Their messages' }).click();
  await expect(page.getByLabel('Amira: The strap is torn')).toBeVisible();
});

test('staff find a listing and take it down with a reason that the seller sees', async ({
  api,
  openApp,
}) => {
  const seller = await api.createAccount();
  const listing = await createListing(api, seller, { title: 'Designer tote' });
  await createListing(api, seller, { title: 'Linen napkins' });
  const page = await openApp(await api.createAccount({ role: 'staff' }), { screen: 'StaffHome' });

  await page.getByRole('button', { name: 'Find a listing' }).click();
  const otherListing = page.getByRole('button', { name: 'Options for Linen napkins' });
  await expect(otherListing).toBeVisible();
  await page.getByRole('searchbox').fill('tote');
  await expect(otherListing).toBeHidden();
  await page.getByRole('button', { name: 'Options for Designer tote' }).click();
  await page.getByRole('button', { name: 'Take down', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The logo is not genuine.');
  await page.getByRole('button', { name: 'Take down listing' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  const params = { listingId: listing.id };
  const sellerPage = await openApp(seller, { screen: 'ListingDetail', params });
  await expect(sellerPage.getByText('The logo is not genuine.')).toBeVisible();
});
