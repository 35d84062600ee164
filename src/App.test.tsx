import { screen } from '@testing-library/react-native';

import { createFakeDevice } from './testing/FakeDevice';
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
