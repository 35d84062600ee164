import { screen } from '@testing-library/react-native';

import { PUBLIC_LISTING } from '../../../testing/listingFixtures';
import { advanceTime, renderApp } from '../../../testing/renderApp';

it('shows the shop’s listing and sale counts', async () => {
  await renderApp({
    screen: 'ListingDetail',
    params: { listingId: 'listing-1' },
    routes: {
      'GET /listings/listing-1': PUBLIC_LISTING,
      'GET /shops/shop-1': { listingCount: 12 },
    },
  });
  await advanceTime(100);

  expect(screen.getByText('12 listings · 31 sales')).toBeOnTheScreen();
});
