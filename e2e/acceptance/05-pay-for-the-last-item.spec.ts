import { payTotal } from '../support/orders';
import { createAddress, createListing } from '../support/scenarios';
import { expect, test } from '../support/test';

test('Acceptance check 5: paying for the last item sells out the listing', async ({
  api,
  openApp,
}) => {
  const seller = await api.createAccount();
  const buyer = await api.createAccount();
  const listing = await createListing(api, seller, { quantity: 1 });
  await createAddress(api, buyer);
  const page = await openApp(buyer, { screen: 'ListingDetail', params: { listingId: listing.id } });

  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await payTotal(page, '$55.00');

  await expect(page.getByText('Payment received')).toBeVisible();
  expect((await api.get('/orders', buyer)).items).toMatchObject([{ state: 'paid' }]);
  expect(await api.get(`/listings/${listing.id}`, seller)).toMatchObject({
    state: 'sold_out',
    quantity: 0,
  });
});
