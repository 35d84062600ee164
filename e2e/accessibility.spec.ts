import {
  checkAccessibility,
  checkOverflow,
  NARROW_VIEWPORT,
  setColorScheme,
  setDisplay,
  waitUntilIdle,
} from './support/audits';
import { createClaim } from './support/claims';
import { createListing, createOrder } from './support/scenarios';
import { expect, test } from './support/test';

/** Creates the data of each main screen, and returns the account and route that show it. */
const MAIN_SCREENS = {
  Welcome: async () => [null],
  async Home(api) {
    await createListing(api, await api.createAccount());
    return [await api.createAccount()];
  },
  async Listing(api) {
    const listing = await createListing(api, await api.createAccount());
    return [
      await api.createAccount(),
      { screen: 'ListingDetail', params: { listingId: listing.id } },
    ];
  },
  Sell: async api => [await api.createAccount(), { screen: 'ListingForm' }],
  async Orders(api) {
    const { seller } = await createOrder(api, 'paid');
    return [seller, { screen: 'Tabs', params: { screen: 'Orders', params: { side: 'selling' } } }];
  },
  async 'Claim form'(api) {
    const { buyer, order } = await createOrder(api, 'delivered');
    return [buyer, { screen: 'ClaimForm', params: { orderId: order.id } }];
  },
  async 'Claim review'(api) {
    const { claim } = await createClaim(api);
    const staff = await api.createAccount({ role: 'staff' });
    return [staff, { screen: 'ClaimReview', params: { claimId: claim.id } }];
  },
};

// `npm run screenshots` runs the same checks on every screen and state.
for (const [name, arrangeScreen] of Object.entries(MAIN_SCREENS)) {
  test(`${name} is accessible in both themes and at 200% text`, async ({ api, openApp }) => {
    const page = await openApp(...(await arrangeScreen(api)));
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await waitUntilIdle(page);

    await checkAccessibility(page);
    await setColorScheme(page, 'dark');
    await checkAccessibility(page);
    await setDisplay(page, NARROW_VIEWPORT, 2);
    await checkOverflow(page);
  });
}
