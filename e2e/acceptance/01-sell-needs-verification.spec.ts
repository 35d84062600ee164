import { expect, test } from '../support/test';

test('Acceptance check 1: an unverified account taps Sell and is routed to Verification', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount({ verification: 'none' }));

  await page.getByRole('tab', { name: 'Sell' }).click();

  await expect(page.getByText('Finish verification to continue.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Verification' })).toBeVisible();
});
