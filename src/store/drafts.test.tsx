import { screen } from '@testing-library/react-native';

import draftsVersion1 from '../testing/draftsVersion1.json';
import { createFakeDevice } from '../testing/FakeDevice';
import { EMPTY_PAGE, MEMBER, THREAD } from '../testing/fixtures';
import { pressControl, typeText } from '../testing/interactions';
import { CLAIM_AWAITING_REPLY, DELIVERED_PURCHASE } from '../testing/orderFixtures';
import { renderApp } from '../testing/renderApp';

const ADDRESSES = [
  { id: 'address-1', label: 'Home', city: 'Austin' },
  { id: 'address-2', label: 'Bakery', city: 'Dallas' },
];

// The fixture is what phones already hold. When a draft's shape changes, add a migration.
describe('a version 1 draft', () => {
  async function openWithDrafts(screenName, params, routes) {
    const device = createFakeDevice();
    device.items.set(`drafts:${MEMBER.id}`, JSON.stringify(draftsVersion1));
    const { requests } = await renderApp({ device, screen: screenName, params, routes });
    return route => requests.find(request => request.route === route);
  }

  const PHOTO_URL = 'http://api.test/media/1';
  const UPLOAD_ROUTE = { 'POST /media': { url: PHOTO_URL } };

  it('publishes a whole listing', async () => {
    const findRequest = await openWithDrafts('ListingForm', undefined, {
      ...UPLOAD_ROUTE,
      'GET /addresses': { items: ADDRESSES },
    });

    await pressControl('Publish');

    const { body, headers } = findRequest('POST /listings');
    expect(headers.get('Idempotency-Key')).toBe('listing-key');
    expect(body).toMatchObject({
      photoUrls: [PHOTO_URL, PHOTO_URL],
      title: 'Lemon tart',
      category: 'food',
      condition: 'new',
      priceMinor: 1850,
      quantity: 6,
      prepDate: '2099-03-14',
      pickupAddressId: 'address-2',
      size: 'Serves 8',
      description: 'Contains eggs and gluten.',
    });
  });

  it('sends a whole claim', async () => {
    const findRequest = await openWithDrafts(
      'ClaimForm',
      { orderId: 'order-1' },
      { ...UPLOAD_ROUTE, 'GET /orders/order-1': DELIVERED_PURCHASE },
    );

    await pressControl('Send report');
    await pressControl('Yes, send it');

    expect(findRequest('POST /claims').body).toEqual({
      orderId: 'order-1',
      reason: 'damaged',
      text: 'The side seam is torn open.',
      photoUrls: [PHOTO_URL],
    });
  });

  it('sends a whole reply', async () => {
    const findRequest = await openWithDrafts(
      'ClaimReply',
      { claimId: 'claim-1' },
      { ...UPLOAD_ROUTE, 'GET /claims/claim-1': CLAIM_AWAITING_REPLY },
    );

    await pressControl('Send reply');
    await pressControl('Yes, send it');

    expect(findRequest('POST /claims/claim-1/reply').body).toEqual({
      text: 'It was whole when I packed it.',
      photoUrls: [PHOTO_URL],
    });
  });

  it('shows a typed message and an unsent one', async () => {
    await openWithDrafts(
      'Thread',
      { threadId: 't1' },
      { 'GET /threads/t1': THREAD, 'GET /threads/t1/messages': EMPTY_PAGE },
    );

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is it lined?');
    expect(screen.getByText('Is it still available?')).toBeOnTheScreen();
  });
});

it('says so when the phone cannot store a draft', async () => {
  const { device } = await renderApp({ screen: 'ListingForm' });
  jest.spyOn(device.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await typeText('Title', 'Lemon tart');

  expect(screen.getByText(/We can’t save drafts/)).toBeOnTheScreen();
});
