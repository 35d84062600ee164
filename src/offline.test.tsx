import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from './testing/FakeDevice';
import { MEMBER } from './testing/fixtures';
import { createCard, PUBLIC_LISTING } from './testing/listingFixtures';
import { DELIVERED_PURCHASE, PAID_SALE } from './testing/orderFixtures';
import { advanceTime, renderApp } from './testing/renderApp';

const FEED_ROUTE = 'GET /feed/for-you';
const PROBE_INTERVAL_MS = 3000;

/** Opens Home against a server that answers while `server.isReachable`. */
async function renderHome(server, device = createFakeDevice()) {
  const respond = getBody => () =>
    server.isReachable ? getBody() : Promise.reject(new TypeError('Network request failed'));
  const app = await renderApp({
    device,
    routes: {
      'GET /health': respond(() => ({ status: 'ok' })),
      [FEED_ROUTE]: respond(() => ({ items: server.cards, nextCursor: null })),
    },
  });
  await advanceTime(2000);
  return app;
}

async function restartWithUnreachableServer() {
  const server = { isReachable: true, cards: [createCard(1)] };
  const { device, unmount } = await renderHome(server);
  unmount();
  server.isReachable = false;
  await renderHome(server, device);
  return server;
}

it('shows cached listings under the banner while the server is unreachable', async () => {
  await restartWithUnreachableServer();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Dress 1')).toBeOnTheScreen();
});

it('recovers without a restart once the server answers', async () => {
  const server = await restartWithUnreachableServer();

  Object.assign(server, { isReachable: true, cards: [createCard(2)] });
  await advanceTime(2 * PROBE_INTERVAL_MS);

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  expect(screen.getByText('Dress 2')).toBeOnTheScreen();
});

it.each([
  {
    name: 'Buy',
    options: {
      screen: 'ListingDetail',
      params: { listingId: 'listing-1' },
      routes: { 'GET /listings/listing-1': PUBLIC_LISTING },
    },
  },
  { name: 'Publish', options: { screen: 'ListingForm' } },
  {
    name: 'Accept Floral sundress',
    options: {
      screen: 'OrderDetail',
      params: { orderId: 'order-1' },
      routes: { 'GET /orders/order-1': PAID_SALE },
    },
  },
  {
    name: 'Send report',
    options: {
      screen: 'ClaimForm',
      params: { orderId: 'order-1' },
      routes: { 'GET /orders/order-1': DELIVERED_PURCHASE },
    },
  },
])('disables $name only while offline, and says why', async ({ name, options }) => {
  const { device } = await renderApp(options);

  await act(async () => device.setConnected(false));
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  expect(screen.getByRole('button', { name })).toBeEnabled();
});

it.each([
  { role: 'member', isExpected: true },
  { role: 'staff', isExpected: false },
])('persists an opened listing for role $role: $isExpected', async ({ role, isExpected }) => {
  const { device } = await renderApp({
    user: { ...MEMBER, role },
    screen: 'ListingDetail',
    params: { listingId: 'listing-1' },
    routes: { 'GET /listings/listing-1': PUBLIC_LISTING },
  });
  await advanceTime(2000);

  expect(device.items.get(`cache:${MEMBER.id}`).includes(PUBLIC_LISTING.title)).toBe(isExpected);
});
