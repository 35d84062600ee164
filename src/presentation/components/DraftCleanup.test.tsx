import draftsVersion1 from '../../testing/draftsVersion1.json';
import { createFakeDevice } from '../../testing/FakeDevice';
import { MEMBER } from '../../testing/fixtures';
import { setAppState } from '../../testing/interactions';
import { PUBLIC_LISTING } from '../../testing/listingFixtures';
import { CLAIM_AWAITING_REPLY, DELIVERED_PURCHASE } from '../../testing/orderFixtures';
import { advanceTime, createRefusal, renderApp } from '../../testing/renderApp';

const STORAGE_KEY = `drafts:${MEMBER.id}`;
const ORDER_ROUTE = 'GET /orders/order-1';
const CLAIM_ROUTE = 'GET /claims/claim-1';
const COMPLETED_PURCHASE = { ...DELIVERED_PURCHASE, state: 'completed', allowedActions: [] };
const EDIT_PHOTO = { fileName: 'edit.jpg', retention: 'draft' };
const OUTAGE = createRefusal(503, 'unavailable', 'Try again soon.');

async function launchWithDrafts(routes, device = createFakeDevice()) {
  device.items.set(STORAGE_KEY, JSON.stringify(draftsVersion1));
  await renderApp({
    device,
    routes: { [ORDER_ROUTE]: DELIVERED_PURCHASE, [CLAIM_ROUTE]: CLAIM_AWAITING_REPLY, ...routes },
  });
  await advanceTime(5000);
  return device;
}

function listDeletions(device) {
  const { drafts } = JSON.parse(device.items.get(STORAGE_KEY)).state;
  return {
    draftKeys: Object.keys(draftsVersion1.state.drafts).filter(key => !drafts[key]),
    fileNames: device.services.photoStore.deletePhoto.mock.calls.map(([file]) => file.fileName),
  };
}

it('keeps a claim and a reply that can still be sent', async () => {
  const device = await launchWithDrafts();

  expect(listDeletions(device)).toEqual({ draftKeys: [], fileNames: [] });
});

it('deletes an unsent claim and its photos when its order has completed', async () => {
  const device = await launchWithDrafts({ [ORDER_ROUTE]: COMPLETED_PURCHASE });

  expect(listDeletions(device)).toEqual({ draftKeys: ['claim:order-1'], fileNames: ['seam.jpg'] });
});

it('deletes an unsent claim whose order completed while the app was in the background', async () => {
  const getOrder = jest.fn(() => DELIVERED_PURCHASE);
  const device = await launchWithDrafts({ [ORDER_ROUTE]: getOrder });

  await setAppState('background');
  getOrder.mockReturnValue(COMPLETED_PURCHASE);
  await advanceTime(60_000);
  await setAppState('active');

  expect(listDeletions(device).draftKeys).toEqual(['claim:order-1']);
});

it('deletes an unsent reply and its photos when the claim has been decided', async () => {
  const decidedClaim = { ...CLAIM_AWAITING_REPLY, status: 'rejected', allowedActions: [] };

  const device = await launchWithDrafts({ [CLAIM_ROUTE]: decidedClaim });

  expect(listDeletions(device)).toEqual({
    draftKeys: ['claim-reply:claim-1'],
    fileNames: ['parcel.jpg'],
  });
});

it('keeps a claim when only a cached order from before the pickup is available', async () => {
  const acceptedPurchase = { ...DELIVERED_PURCHASE, state: 'accepted', allowedActions: [] };
  const { device, unmount } = await renderApp({
    screen: 'ClaimForm',
    params: { orderId: 'order-1' },
    routes: { [ORDER_ROUTE]: acceptedPurchase },
  });
  await advanceTime(2000);
  unmount();
  expect(device.items.get(`cache:${MEMBER.id}`)).toContain('"state":"accepted"');

  await launchWithDrafts({ [ORDER_ROUTE]: OUTAGE, [CLAIM_ROUTE]: OUTAGE }, device);

  expect(listDeletions(device)).toEqual({ draftKeys: [], fileNames: [] });
});

it.each([
  ['keeps', 'on sale', PUBLIC_LISTING, []],
  ['keeps', 'unavailable in an outage', OUTAGE, []],
  ['deletes', 'taken down', { ...PUBLIC_LISTING, state: 'removed' }, [EDIT_PHOTO]],
  ['deletes', 'deleted', createRefusal(404, 'not_found', 'Not found.'), [EDIT_PHOTO]],
])('%s an unsaved edit of a listing that is %s', async (_verb, _state, response, expectedFiles) => {
  const device = createFakeDevice();
  const drafts = { 'listing-edit:listing-1': { photos: [EDIT_PHOTO] } };
  device.items.set(STORAGE_KEY, JSON.stringify({ version: 1, state: { drafts } }));

  await renderApp({ device, routes: { 'GET /listings/listing-1': response } });
  await advanceTime(5000);

  expect(device.services.photoStore.deletePhoto.mock.calls.flat()).toEqual(expectedFiles);
});
