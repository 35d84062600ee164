import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, createRefusal, renderApp } from '../../testing/renderApp';

it('loads a failed section again when its row is pressed', async () => {
  let response = createRefusal(500, 'internal_error', 'Something went wrong.');
  await renderApp({
    screen: 'Tabs',
    params: { screen: 'Home', params: { section: 'categories' } },
    routes: { 'GET /listings': () => response },
  });
  await advanceTime(2000);
  response = Response.json({ items: [], nextCursor: null });

  fireEvent.press(screen.getByText('We couldn’t load these items'));
  await advanceTime(100);

  expect(screen.getByText('Do you make or bake?')).toBeOnTheScreen();
});
