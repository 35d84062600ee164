import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, StatusBar } from 'react-native';

import { createFakeDevice } from './testing/FakeDevice';
import { MEMBER } from './testing/fixtures';
import { pressControl, setAppState } from './testing/interactions';
import { createCard } from './testing/listingFixtures';
import { PAID_SALE } from './testing/orderFixtures';
import { advanceTime, createRefusal, renderApp } from './testing/renderApp';

it('forgets the token when the server answers 401', async () => {
  const { device } = await renderApp({
    routes: { 'GET /me': createRefusal(401, 'unauthorized', 'Sign in.') },
  });

  expect(await device.services.tokenStorage.getToken()).toBeNull();
});

it('opens from the cache after an offline restart', async () => {
  const device = createFakeDevice();
  const { unmount } = await renderApp({ device });
  await advanceTime(2000);
  unmount();
  device.setConnected(false);

  await renderApp({ device });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('deletes a token left by an earlier installation', async () => {
  const device = createFakeDevice();
  await device.services.tokenStorage.setToken('stale');

  await renderApp({ device, user: null });

  expect(await device.services.tokenStorage.getToken()).toBeNull();
});

it('refetches the open list on returning to the foreground', async () => {
  const items = [createCard(1)];
  await renderApp({
    screen: 'Tabs',
    params: { screen: 'Home', params: { section: 'new' } },
    routes: { 'GET /listings': () => ({ items, nextCursor: null }) },
  });
  await setAppState('background');
  items.unshift(createCard(2));
  await advanceTime(60_000);
  expect(screen.queryByText('Dress 2')).not.toBeOnTheScreen();

  await setAppState('active');

  expect(screen.getByText('Dress 2')).toBeOnTheScreen();
});

it('refetches a detail screen that is pulled to refresh', async () => {
  const order = { ...PAID_SALE };
  await renderApp({
    screen: 'OrderDetail',
    params: { orderId: 'order-1' },
    routes: { 'GET /orders/order-1': order },
  });
  Object.assign(order, { state: 'picked_up', allowedActions: [] });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime(100);

  expect(screen.getByText('On its way to Amira')).toBeOnTheScreen();
});

it('returns to Home after a render error, without the cached response that caused it', async () => {
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const device = createFakeDevice();
  const card = createCard(1);
  const routes = { 'GET /feed/for-you': { items: [card], nextCursor: null } };
  const { unmount } = await renderApp({ device, routes });
  await advanceTime(2000);
  unmount();
  const cacheKey = `cache:${MEMBER.id}`;
  device.items.set(cacheKey, device.items.get(cacheKey).replaceAll('"USD"', '"invalid"'));
  await renderApp({ device, routes });
  await advanceTime(2000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Back to Home');
  await advanceTime(100);
  await advanceTime(100);

  expect(screen.getByText('Dress 1')).toBeOnTheScreen();
});

it('keeps the status bar legible when the app cannot load', async () => {
  await renderApp({ routes: { 'GET /config': createRefusal(429, 'rate_limited', 'Wait.') } });

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});
