import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../testing/FakeDevice';
import { EMPTY_PAGE, MEMBER } from '../../../testing/fixtures';
import { advanceTime, createRefusal, renderApp } from '../../../testing/renderApp';

const CACHE_KEY = `cache:${MEMBER.id}`;
const DRAFTS_KEY = `drafts:${MEMBER.id}`;
const DRAFT_PHOTO = { fileName: 'draft.jpg', retention: 'draft' };

function createDeviceWithDraft() {
  const device = createFakeDevice();
  const drafts = { example: { title: 'Linen shirt', photos: [DRAFT_PHOTO] } };
  device.items.set(DRAFTS_KEY, JSON.stringify({ state: { drafts }, version: 1 }));
  return device;
}

/** Presses the last match, which is the one in a sheet while a sheet is open. */
async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(2000);
}

async function openSignOutSheet() {
  const device = createDeviceWithDraft();
  await renderApp({ device, screen: 'Tabs', params: { screen: 'Profile' } });
  await pressButton('Sign out');
  return device;
}

async function deleteAccount(response, routes = {}) {
  const { device } = await renderApp({
    device: createDeviceWithDraft(),
    screen: 'DeleteAccount',
    routes: { 'GET /me/deletion-blockers': EMPTY_PAGE, 'DELETE /me': response, ...routes },
  });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  return device;
}

it('sign-out clears the cache and keeps the drafts', async () => {
  const device = await openSignOutSheet();
  expect(device.items.has(CACHE_KEY)).toBe(true);

  await pressButton('Sign out');
  await advanceTime(2000);

  expect(device.items.has(CACHE_KEY)).toBe(false);
  expect(device.items.get(DRAFTS_KEY)).toContain('Linen shirt');
});

it('sign-out deletes the token even if the server cannot be reached', async () => {
  const device = await openSignOutSheet();
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await pressButton('Sign out');

  expect(await device.services.tokenStorage.getToken()).toBeNull();
});

it('account deletion removes the drafts and their photos', async () => {
  const device = await deleteAccount(new Response(null, { status: 204 }));

  expect(device.items.get(DRAFTS_KEY)).not.toContain('Linen shirt');
  expect(device.services.photoStore.deletePhoto).toHaveBeenCalledWith(DRAFT_PHOTO);
});

it('a refused deletion shows its cause and keeps the drafts', async () => {
  const device = await deleteAccount(createRefusal(409, 'deletion_blocked', 'An order is open.'));

  expect(screen.getByText('An order is open.')).toBeOnTheScreen();
  expect(device.items.get(DRAFTS_KEY)).toContain('Linen shirt');
});

it('account deletion removes the drafts when its response is lost', async () => {
  let isDeleted = false;
  function deleteWithoutResponse() {
    isDeleted = true;
    throw new TypeError('Network request failed');
  }

  const device = await deleteAccount(deleteWithoutResponse, {
    'GET /me': () => (isDeleted ? createRefusal(401, 'unauthorized', 'Sign in.') : MEMBER),
  });

  expect(device.items.get(DRAFTS_KEY)).not.toContain('Linen shirt');
});
