import { createListing, createOrder } from './support/scenarios';
import { expect, test } from './support/test';

const PROFILE = { screen: 'Tabs', params: { screen: 'Profile' } };

test('shows the verification status and the counts', async ({ api, openApp }) => {
  const account = await api.createAccount({ displayName: 'Noor Haddad' });
  await createListing(api, account);
  const savedListing = await createListing(api, await api.createAccount());
  await api.send('PUT', `/saved-listings/${savedListing.id}`, undefined, account);

  const page = await openApp(account, PROFILE);

  await expect(page.getByRole('button', { name: 'Noor Haddad Verified' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'My shop 1 active' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved 1 item' })).toBeVisible();
});

test('offers the Staff area only to staff', async ({ api, openApp }) => {
  const staffPage = await openApp(await api.createAccount({ role: 'staff' }), PROFILE);
  const memberPage = await openApp(await api.createAccount(), PROFILE);

  await expect(staffPage.getByRole('button', { name: 'Staff area' })).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Staff area' })).toBeHidden();
});

test('Help gives the support address from the settings', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), PROFILE);

  await page.getByRole('button', { name: 'Help and privacy' }).click();

  const { supportEmail } = await api.get('/config');
  await expect(page.getByRole('button', { name: supportEmail })).toBeVisible();
});

test('deletes an account', async ({ api, openApp }) => {
  const account = await api.createAccount();
  const page = await openApp(account, PROFILE);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect(api.get('/me', account)).rejects.toThrow('401');
});

test('an open order blocks deletion and links to itself', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'paid');
  const page = await openApp(buyer, { screen: 'DeleteAccount' });
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await page.getByRole('button', { name: 'This order isn’t finished yet.' }).click();

  await expect(page.getByText(order.referenceCode).first()).toBeVisible();
});

test('an unsent payout blocks deletion and links to the payout account', async ({
  api,
  openApp,
}) => {
  const { seller } = await createOrder(api, 'completed');
  const page = await openApp(seller, { screen: 'DeleteAccount' });

  await page.getByRole('button', { name: 'We still owe you for this sale.' }).click();

  await expect(page.getByRole('heading', { name: 'Payout account' })).toBeVisible();
});
