import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressControl } from '../../../testing/interactions';
import { createCard, createCardPageRoute } from '../../../testing/listingFixtures';
import { advanceTime, renderApp } from '../../../testing/renderApp';
import { PagedList } from '../../components/PagedList';

const FEED_ROUTE = 'GET /feed/for-you';

const listCursors = requests =>
  requests.filter(({ route }) => route === FEED_ROUTE).map(({ query }) => query.get('cursor'));

/**
 * Opens Home with `pageCount` pages loaded, and returns the later requests. A page has 50 cards,
 * so that one page outgrows the distance at which the list asks for the next.
 */
async function renderLongFeed(pageCount) {
  const { requests } = await renderApp({
    routes: { [FEED_ROUTE]: createCardPageRoute(pageCount, 50) },
  });
  for (let index = 1; index < pageCount; index += 1) {
    act(() => {
      screen.UNSAFE_getByType(PagedList).props.query.fetchNextPage();
    });
    await advanceTime(10);
  }
  expect(listCursors(requests)).toHaveLength(pageCount);
  requests.length = 0;
  return requests;
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);
}

it('shows a new listing after a pull to refresh', async () => {
  const items = [createCard(1)];
  await renderApp({ routes: { [FEED_ROUTE]: () => ({ items, nextCursor: null }) } });
  items.unshift(createCard(2));

  await pullToRefresh();

  expect(screen.getByText('Dress 2')).toBeOnTheScreen();
});

it('requests only the first page when a long list is pulled to refresh', async () => {
  const requests = await renderLongFeed(8);

  await pullToRefresh();

  expect(listCursors(requests)).toEqual([null]);
});

it('does not refetch a long list when the app returns to the foreground', async () => {
  const requests = await renderLongFeed(8);
  act(() => focusManager.setFocused(false));
  await advanceTime(6 * 60_000);

  act(() => focusManager.setFocused(true));
  await advanceTime(100);

  expect(listCursors(requests)).toEqual([]);
});

it('refetches three pages of a long list when listings are invalidated', async () => {
  const requests = await renderLongFeed(8);
  const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;

  act(() => {
    queryClient.invalidateQueries({ queryKey: ['listings'] });
  });
  await advanceTime(100);

  expect(listCursors(requests)).toEqual([null, '1', '2']);
});

it('mounts a bounded number of 1,000 cards', async () => {
  await renderApp({ routes: { [FEED_ROUTE]: createCardPageRoute(1, 1000) } });
  await advanceTime(100);

  expect(screen.getAllByText(/^Dress \d+$/).length).toBeLessThan(50);
});

it('keeps its section after a visit to another tab', async () => {
  await renderApp();
  await pressControl('New', 'tab');

  await pressControl('Messages', 'tab');
  await pressControl('Home', 'tab');

  expect(screen.getByRole('tab', { name: 'New' })).toBeSelected();
});
