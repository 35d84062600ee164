import { createSeller, fillListingForm, pressButton } from '../support/selling';
import { expect, test } from '../support/test';

test('Acceptance check 10: food without a preparation date is blocked with a field error', async ({
  api,
  openApp,
}) => {
  const seller = await createSeller(api);
  const page = await openApp(seller, { screen: 'ListingForm' });
  await fillListingForm(page, {
    title: 'Lemon cake',
    category: 'Food & desserts',
    condition: null,
  });

  await pressButton(page, 'Publish');

  await expect(page.getByRole('alert')).toHaveText('Choose the day this food is prepared.');
  expect((await api.get('/shops/mine', seller)).listingCounts.active).toBe(0);
});
