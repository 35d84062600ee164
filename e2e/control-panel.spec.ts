import { createOrder } from './support/scenarios';
import { expect, test } from './support/test';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test('the control panel drives the fake services beside the app', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'accepted');
  const page = await openApp(null, { viewport: DESKTOP_VIEWPORT });
  const panel = page.getByRole('complementary', { name: 'Control panel' });
  const phone = page.getByRole('main');
  const getOrderState = async () => (await api.get(`/orders/${order.id}`, buyer)).state;

  await test.step('sign in as an existing account', async () => {
    await panel.getByRole('button', { name: 'Amira Khan' }).click();
    await phone.getByRole('tab', { name: 'Orders' }).click();
    await expect(phone.getByText(order.title).filter({ visible: true })).toBeVisible();
  });

  await test.step('read the last sign-in code', async () => {
    await api.post('/auth/request-code', { phone: buyer.user.authSubject });
    await expect(panel.getByLabel('Last sign-in code')).toHaveText(/^\d{6}$/);
  });

  await test.step('deliver the parcel', async () => {
    await panel.getByRole('button', { name: 'Pick up Floral sundress' }).click();
    await panel.getByRole('button', { name: 'Deliver Floral sundress' }).click();
    await expect.poll(getOrderState).toBe('delivered');
  });

  await test.step('advance the clock and read the mail', async () => {
    await panel.getByRole('button', { name: '+3 days' }).click();
    await expect.poll(getOrderState).toBe('completed');
    await expect(panel.getByText(buyer.user.email).first()).toBeVisible();
  });

  await test.step('keep controlling the gateway while the phone is offline', async () => {
    await panel.getByRole('switch', { name: 'Offline' }).check();
    await expect(phone.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    await panel.getByLabel('Charges').selectOption('Decline');
    await expect(panel.getByLabel('Charges')).toHaveValue('decline');
  });
});

test('a phone-sized window has no control panel', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount());

  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
  await expect(page.getByRole('complementary', { includeHidden: true })).toHaveCount(0);
});
