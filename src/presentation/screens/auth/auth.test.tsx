import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../../data/api/client';
import { MEMBER } from '../../../testing/fixtures';
import { pressControl } from '../../../testing/interactions';
import { advanceTime, createRefusal, renderApp } from '../../../testing/renderApp';

const PHONE = '+12025550143';

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function renderCodeEntry(routes) {
  return renderApp({ user: null, screen: 'CodeEntry', params: { phone: PHONE }, routes });
}

it('returns to Sign in with a notice after a 401', async () => {
  await renderApp({ routes: { 'GET /me': createRefusal(401, 'unauthorized', 'Sign in.') } });
  await advanceTime(100);

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('offers Retry when a request exceeds the 15 s timeout', async () => {
  const requestCode = jest.fn(() => ({ phone: PHONE })).mockImplementationOnce(rejectOnAbort);
  await renderApp({
    user: null,
    screen: 'SignIn',
    routes: { 'POST /auth/request-code': requestCode },
  });
  fireEvent.changeText(screen.getByLabelText('Phone number'), '202 555 0143');
  await pressControl('Send code');

  await advanceTime(REQUEST_TIMEOUT_MS + 100);
  expect(screen.getByText('This is taking too long. Try again.')).toBeOnTheScreen();
  await pressControl('Retry');

  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

it('stores the token in the keychain and nowhere else', async () => {
  const { device } = await renderCodeEntry({
    'POST /auth/verify': { token: 'new-token', user: MEMBER },
    'GET /me': MEMBER,
  });

  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123 456');
  await advanceTime(2000);

  expect(await device.services.tokenStorage.getToken()).toBe('new-token');
  expect([...device.items.values()].join()).not.toContain('new-token');
});

it('allows a new code every 30 seconds', async () => {
  const { requests } = await renderCodeEntry({ 'POST /auth/request-code': { phone: PHONE } });
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();

  await advanceTime(30_000);
  await pressControl('Send a new code');

  expect(requests.at(-1).body).toEqual({ phone: PHONE });
  expect(screen.getByText('You can ask for a new code in 30 s')).toBeOnTheScreen();
});
