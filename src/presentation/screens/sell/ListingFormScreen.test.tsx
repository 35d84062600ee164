import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../testing/FakeDevice';
import { MEMBER } from '../../../testing/fixtures';
import { addGalleryPhoto, pressControl, typeText } from '../../../testing/interactions';
import { PUBLIC_LISTING } from '../../../testing/listingFixtures';
import { advanceTime, createRefusal, renderApp } from '../../../testing/renderApp';

const PHOTO_URL = 'http://api.test/media/photo-1';
const LISTING = {
  ...PUBLIC_LISTING,
  photoUrls: [PHOTO_URL],
  pickupAddressId: 'address-1',
  isOwner: true,
  canEdit: true,
};
const ROUTES = {
  'GET /addresses': { items: [{ id: 'address-1', label: 'Home', city: 'Austin' }] },
  'POST /media': { url: PHOTO_URL },
  'POST /listings': LISTING,
  'GET /listings/listing-1': LISTING,
  'PATCH /listings/listing-1': LISTING,
};
const UNAVAILABLE = createRefusal(500, 'internal_error', 'Something went wrong.');
const RETRY_PERIOD_MS = 10_000;

function openForm({ routes = {}, ...options } = {}) {
  return renderApp({ screen: 'ListingForm', routes: { ...ROUTES, ...routes }, ...options });
}

function openEditForm(options = {}) {
  return openForm({ params: { listingId: LISTING.id }, ...options });
}

async function fillForm() {
  await addGalleryPhoto();
  await typeText('Title', 'Floral sundress');
  await pressControl('Clothes', 'radio');
  await pressControl('Pre-loved', 'radio');
  await typeText('Price', '50');
}

function filterRequests(requests, route) {
  return requests.filter(request => request.route === route);
}

describe('a new listing', () => {
  it('re-renders no photo on a keystroke', async () => {
    const { device } = await openForm();
    // Each render of a photo asks the store for its URI.
    const getPhotoUri = jest.spyOn(device.services.photoStore, 'getPhotoUri');
    await fillForm();
    const renderCount = getPhotoUri.mock.calls.length;

    await typeText('Title', 'Floral sundress!');
    await typeText('Price', '505');

    expect(renderCount).toBeGreaterThan(0);
    expect(getPhotoUri).toHaveBeenCalledTimes(renderCount);
  });

  it('retries a failed upload three times', async () => {
    const { requests } = await openForm({ routes: { 'POST /media': UNAVAILABLE } });

    await fillForm();
    await advanceTime(6 * RETRY_PERIOD_MS);

    expect(filterRequests(requests, 'POST /media')).toHaveLength(4);
    expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart after its uploads fail', async () => {
    const { device, unmount } = await openForm({ routes: { 'POST /media': UNAVAILABLE } });
    await fillForm();
    await pressControl('Publish');
    await advanceTime(RETRY_PERIOD_MS);
    expect(screen.getByText('Not published. Your draft is saved.')).toBeOnTheScreen();

    unmount();
    await openForm({ device });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Floral sundress');
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('repeats the idempotency key after a restart', async () => {
    const device = createFakeDevice();
    const firstRun = await openForm({ device, routes: { 'POST /listings': UNAVAILABLE } });
    await fillForm();
    await pressControl('Publish');
    firstRun.unmount();

    const secondRun = await openForm({ device });
    await pressControl('Publish');

    const keys = filterRequests(
      [...firstRun.requests, ...secondRun.requests],
      'POST /listings',
    ).map(request => request.headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('routes Sell to Verification after a 403', async () => {
    const user = { ...MEMBER };
    const refusal = createRefusal(403, 'verification_required', 'Finish verification to continue.');
    await openForm({ user, routes: { 'POST /listings': refusal } });
    await fillForm();
    user.verification = 'rejected';

    await pressControl('Publish');
    expect(screen.getByText('Finish verification to continue.')).toBeOnTheScreen();
    await pressControl('Close');
    await pressControl('Sell', 'tab');

    expect(screen.getByText('We couldn’t verify you')).toBeOnTheScreen();
  });

  it('publishes with one request', async () => {
    const { requests } = await openForm();
    await fillForm();

    await pressControl('Publish');

    const writes = requests.filter(request => /^(POST|PATCH) \/listings/.test(request.route));
    expect(writes.map(request => request.route)).toEqual(['POST /listings']);
  });

  it('deletes the photo files once published', async () => {
    const { device } = await openForm();
    await fillForm();

    await pressControl('Publish');

    expect(device.services.photoStore.deletePhoto).toHaveBeenCalledTimes(1);
  });

  it('previews the net of a fee that rounds half up', async () => {
    await openForm();

    await typeText('Price', '10.05');

    expect(screen.getByText('You receive $9.04 after 10% fee.')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  it('sends only the changed fields', async () => {
    const { requests } = await openEditForm();

    await typeText('Title', 'Navy sundress');
    await typeText('Price', '50');
    await pressControl('Save changes');

    const [update] = filterRequests(requests, 'PATCH /listings/listing-1');
    expect(update.body).toEqual({ title: 'Navy sundress' });
  });

  it('sends the stock that a restored quantity change started from', async () => {
    const { device, unmount } = await openEditForm();
    await pressControl('Increase quantity');
    unmount();
    const afterSale = { ...LISTING, quantity: 1, updatedAt: '2027-01-02T00:00:00Z' };
    await advanceTime(60_000);

    const { requests } = await openEditForm({
      device,
      routes: { 'GET /listings/listing-1': afterSale },
    });
    await pressControl('Save changes');

    const [update] = filterRequests(requests, 'PATCH /listings/listing-1');
    expect(update.body).toEqual({ quantity: 4, expectedQuantity: 3 });
  });
});
