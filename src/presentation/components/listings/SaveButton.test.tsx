import { fireEvent, screen } from '@testing-library/react-native';

import * as money from '../../../domain/money';
import { createCard, createCardPageRoute } from '../../../testing/listingFixtures';
import { advanceTime, createRefusal, renderApp } from '../../../testing/renderApp';

const SAVE_ROUTE = 'PUT /saved-listings/listing-1';

const getHeart = () => screen.getByRole('checkbox', { name: 'Save Dress 1' });
const createSuccess = () => new Response(null, { status: 204 });
const respondAfter = (delayMs, response) =>
  new Promise(resolve => setTimeout(() => resolve(response), delayMs));

async function renderHome(routes) {
  const app = await renderApp({
    routes: { 'GET /feed/for-you': createCardPageRoute(1, 4), ...routes },
  });
  await advanceTime(100);
  return app;
}

async function pressHeart() {
  fireEvent.press(getHeart());
  await advanceTime(10);
}

it('fills the heart before the server answers', async () => {
  await renderHome({ [SAVE_ROUTE]: () => respondAfter(1000, createSuccess()) });

  await pressHeart();

  expect(getHeart()).toBeChecked();
});

it('reverts the heart and shows the reason when the server refuses', async () => {
  const refusal = createRefusal(404, 'not_found', 'This listing is no longer available.');
  await renderHome({ [SAVE_ROUTE]: () => respondAfter(1000, refusal) });

  await pressHeart();
  await advanceTime(1000);

  expect(getHeart()).not.toBeChecked();
  expect(screen.getByText('This listing is no longer available.')).toBeOnTheScreen();
});

it('re-renders only the pressed card', async () => {
  await renderHome({ [SAVE_ROUTE]: createSuccess });
  // Each render of a card formats its price once.
  const formatMoney = jest.spyOn(money, 'formatMoney');

  await pressHeart();
  await advanceTime(1000);

  expect(formatMoney).toHaveBeenCalledTimes(1);
});

it('sends one request for two presses in quick succession', async () => {
  const { requests } = await renderHome({
    [SAVE_ROUTE]: () => respondAfter(1000, createSuccess()),
  });

  await pressHeart();
  await pressHeart();

  expect(requests.filter(({ route }) => route.endsWith('/listing-1'))).toHaveLength(1);
});

it('keeps the heart when a page that was requested earlier arrives', async () => {
  await renderHome({
    'GET /feed/for-you': ({ query }) =>
      query.has('cursor')
        ? respondAfter(1000, { items: [createCard(2)], nextCursor: null })
        : { items: [createCard(1)], nextCursor: 'second' },
    [SAVE_ROUTE]: createSuccess,
  });

  await pressHeart();
  await advanceTime(1100);

  expect(screen.getByText('Dress 2')).toBeOnTheScreen();
  expect(getHeart()).toBeChecked();
});
