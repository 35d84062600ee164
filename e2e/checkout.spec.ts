import { clickTwiceInOneFrame } from './support/gestures';
import { listTransferredAmounts, payTotal, pressSheetButton } from './support/orders';
import { createAddress, createListing, createOrder } from './support/scenarios';
import { expect, test } from './support/test';

async function openCheckout(api, openApp, listingValues = {}) {
  const seller = await api.createAccount();
  const buyer = await api.createAccount();
  const listing = await createListing(api, seller, listingValues);
  await createAddress(api, buyer);
  const page = await openApp(buyer, { screen: 'Checkout', params: { listingId: listing.id } });
  await expect(page.getByText('18 Alder Street')).toBeVisible();
  return { page, buyer, seller, listing };
}

async function expectOnePaidOrder({ api, page, buyer }, expectedTotalMinor) {
  await expect(page.getByText('Payment received')).toBeVisible();
  expect((await api.get('/orders', buyer)).items).toMatchObject([{ state: 'paid' }]);
  expect(await listTransferredAmounts(api, 'charge')).toEqual([expectedTotalMinor]);
}

test('the total follows the quantity, which stops at the stock', async ({ api, openApp }) => {
  const { page, buyer } = await openCheckout(api, openApp, { quantity: 2 });

  await page.getByRole('button', { name: 'Increase quantity' }).click();

  await expect(page.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
  await payTotal(page, '$105.00');
  await expectOnePaidOrder({ api, page, buyer }, 10500);
});

test('a declined payment shows the reason, and Retry pays the same order', async ({
  api,
  openApp,
}) => {
  const { page, buyer } = await openCheckout(api, openApp);
  await api.setGateway({ chargeOutcome: 'decline' });

  await payTotal(page, '$55.00');

  await expect(page.getByRole('alert')).toContainText(
    /Insufficient funds\. You haven’t been charged\. You have \d+\smin left to pay\./,
  );
  await api.setGateway({ chargeOutcome: 'succeed' });
  await pressSheetButton(page, 'Retry');
  await expectOnePaidOrder({ api, page, buyer }, 5500);
});

for (const chargeOutcome of ['hang', 'succeed_then_hang']) {
  test(`Retry after a timeout charges once (${chargeOutcome})`, async ({ api, openApp }) => {
    const { page, buyer } = await openCheckout(api, openApp);
    await api.setGateway({ chargeOutcome });

    await payTotal(page, '$55.00');

    await expect(page.getByText('We don’t know yet whether you were charged.')).toBeVisible();
    await api.setGateway({ chargeOutcome: 'succeed' });
    await pressSheetButton(page, 'Retry');
    await expectOnePaidOrder({ api, page, buyer }, 5500);
  });
}

test('closing the sheet after a decline continues on the unpaid order', async ({
  api,
  openApp,
}) => {
  const { page, buyer } = await openCheckout(api, openApp);
  await api.setGateway({ chargeOutcome: 'decline' });
  await payTotal(page, '$55.00');
  await expect(page.getByText('Payment declined')).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 100, y: 150 } });

  await expect(page.getByText('Awaiting payment')).toBeVisible();
  await api.setGateway({ chargeOutcome: 'succeed' });
  await page.getByRole('button', { name: 'Retry payment' }).click();
  await pressSheetButton(page, 'Retry');
  await expectOnePaidOrder({ api, page, buyer }, 5500);
});

test('checking out again pays the earlier unpaid order', async ({ api, openApp }) => {
  const { buyer, listing } = await createOrder(api, 'pending_payment');
  const page = await openApp(buyer, { screen: 'Checkout', params: { listingId: listing.id } });

  await payTotal(page, '$55.00');

  await expectOnePaidOrder({ api, page, buyer }, 5500);
});

test('two taps in one frame send one payment request', async ({ api, openApp }) => {
  const { page } = await openCheckout(api, openApp);
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  const payButton = page.getByRole('button', { name: 'Pay $55.00' });
  await expect(payButton).toBeEnabled();

  const postedPaths = await clickTwiceInOneFrame(payButton);

  await expect(page.getByText('Payment received')).toBeVisible();
  expect(postedPaths).toEqual(['/orders', expect.stringMatching(/\/pay$/)]);
});

test('a changed price is shown before anything is charged', async ({ api, openApp }) => {
  const { page, buyer, seller, listing } = await openCheckout(api, openApp);
  await api.send('PATCH', `/listings/${listing.id}`, { priceMinor: 6000 }, seller);

  await payTotal(page, '$55.00');

  await expect(page.getByRole('alert')).toContainText('Your total is now $65.00.');
  await payTotal(page, '$65.00');
  await expectOnePaidOrder({ api, page, buyer }, 6500);
});

test('an item that sells during checkout is not charged', async ({ api, openApp }) => {
  const { page, buyer, seller, listing } = await openCheckout(api, openApp);
  await createOrder(api, 'paid', { seller, listing });

  await payTotal(page, '$55.00');

  await expect(page.getByText('This item has sold out')).toBeVisible();
  await expect(page.getByText('You haven’t been charged.')).toBeVisible();
  expect((await api.get('/orders', buyer)).items).toEqual([]);
});

test('Pay is disabled while offline', async ({ api, openApp }) => {
  const { page } = await openCheckout(api, openApp);

  await page.context().setOffline(true);

  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
});

test('a buyer without an address adds one before Pay is offered', async ({ api, openApp }) => {
  const listing = await createListing(api, await api.createAccount());
  const params = { listingId: listing.id };
  const page = await openApp(await api.createAccount(), { screen: 'Checkout', params });

  await page.getByRole('button', { name: 'Add an address' }).click();
  await page.getByLabel('Street address').fill('18 Alder Street');
  await page.getByLabel('City').fill('Portland');
  await page.getByLabel('Postcode').fill('97205');
  await pressSheetButton(page, 'Save address');

  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeEnabled();
});
