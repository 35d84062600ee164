import { EMPTY_PAGE } from '../../../testing/fixtures';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

/** Saves a new address, which the server stores although its response is lost. */
async function saveWithLostResponse() {
  let storedAddress;
  const { requests } = await renderApp({
    screen: 'AddressForm',
    routes: {
      'GET /addresses': EMPTY_PAGE,
      'POST /addresses': ({ body }) => {
        if (storedAddress) {
          return storedAddress;
        }
        storedAddress = { ...body, id: 'address-1' };
        throw new TypeError('Network request failed');
      },
      'PUT /addresses/address-1': ({ body }) => ({ ...body, id: 'address-1' }),
    },
  });
  await typeText('Street address', '18 Alder Street');
  await typeText('City', 'Austin');
  await typeText('Postcode', '73301');
  await pressControl('Save address');
  return route => requests.filter(request => request.route === route);
}

it('repeats the idempotency key when saving again after a lost response', async () => {
  const listRequests = await saveWithLostResponse();

  await pressControl('Save address');

  const keys = listRequests('POST /addresses').map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(listRequests('PUT /addresses/address-1')).toEqual([]);
});

it('applies a correction made after a lost response to the stored address', async () => {
  const listRequests = await saveWithLostResponse();

  await typeText('Postcode', '73344');
  await pressControl('Save address');

  const [{ body }] = listRequests('PUT /addresses/address-1');
  expect(body).toMatchObject({ line1: '18 Alder Street', postcode: '73344' });
});
