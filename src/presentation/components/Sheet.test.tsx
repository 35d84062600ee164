import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressControl } from '../../testing/interactions';
import { PAID_SALE } from '../../testing/orderFixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

let backListeners = [];

beforeEach(() => {
  backListeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.unshift(listener);
    return {
      remove() {
        backListeners = backListeners.filter(other => other !== listener);
      },
    };
  });
});

/** Calls the listeners as Android does: newest first, until one handles the press. */
async function pressBack() {
  await act(async () => backListeners.some(listener => listener()));
  await advanceTime(300);
}

async function openAcceptSheet(routes = {}) {
  await renderApp({
    screen: 'OrderDetail',
    params: { orderId: 'order-1' },
    routes: { 'GET /orders/order-1': PAID_SALE, ...routes },
  });
  await pressControl('Accept Floral sundress');
}

it('closes the sheet on the first Back press and the screen on the second', async () => {
  await openAcceptSheet();

  await pressBack();
  expect(screen.queryByText('Accept this order?')).not.toBeOnTheScreen();
  expect(screen.getByText('Order 4F7K-2M')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('Order 4F7K-2M')).not.toBeOnTheScreen();
});

it('ignores Back while its action is in progress', async () => {
  await openAcceptSheet({ 'POST /orders/order-1/accept': () => new Promise(() => {}) });
  await pressControl('Accept and book pickup');

  await pressBack();

  expect(screen.getByText('Accept this order?')).toBeOnTheScreen();
});

it('hides the screens behind it from TalkBack', async () => {
  await openAcceptSheet();

  const hiddenViews = screen.UNSAFE_getAllByProps({
    importantForAccessibility: 'no-hide-descendants',
  });

  expect(
    hiddenViews.some(view =>
      within(view).queryByText('Order 4F7K-2M', { includeHiddenElements: true }),
    ),
  ).toBe(true);
});
