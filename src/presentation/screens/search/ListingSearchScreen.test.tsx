import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_PAGE } from '../../../testing/fixtures';
import { createCard } from '../../../testing/listingFixtures';
import { advanceTime, renderApp } from '../../../testing/renderApp';

it('sends one search for a word typed without a pause', async () => {
  const { requests } = await renderApp({
    screen: 'Search',
    routes: { 'GET /listings': EMPTY_PAGE },
  });

  for (const text of ['s', 'si', 'sil', 'silk ']) {
    fireEvent.changeText(screen.getByLabelText('Search listings'), text);
    await advanceTime(100);
  }
  await advanceTime(500);

  expect(requests.map(({ query }) => query.get('q')).filter(Boolean)).toEqual(['silk']);
});

it('follows an empty page that has a cursor', async () => {
  await renderApp({
    screen: 'Search',
    params: { categories: ['books'] },
    routes: {
      'GET /listings': ({ query }) =>
        query.has('cursor')
          ? { items: [createCard(1)], nextCursor: null }
          : { items: [], nextCursor: 'older' },
    },
  });
  await advanceTime(100);

  expect(screen.getByText('Dress 1')).toBeOnTheScreen();
});
