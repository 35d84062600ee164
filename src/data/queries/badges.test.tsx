import { screen } from '@testing-library/react-native';

import { EMPTY_PAGE } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

it('discards counts that were requested before the visit to a tab', async () => {
  let hasVisitedTab = false;
  const delayResponse = (body, delayMs) =>
    new Promise(resolve => setTimeout(resolve, delayMs, body));
  await renderApp({
    screen: 'Tabs',
    params: { screen: 'Orders' },
    routes: {
      'GET /orders': EMPTY_PAGE,
      'GET /badges': () => delayResponse({ orders: hasVisitedTab ? 2 : 3 }, 500),
      'POST /badges/visits': async () => {
        await delayResponse(null, 100);
        hasVisitedTab = true;
        return new Response(null, { status: 204 });
      },
    },
  });

  await advanceTime(1000);

  expect(screen.getByRole('tab', { name: 'Orders, 2 waiting' })).toBeOnTheScreen();
});
