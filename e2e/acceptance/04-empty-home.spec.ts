import { expect, test } from '../support/test';

test('Acceptance check 4: Home shows its empty state on an empty database', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount({ verification: 'pending' }));
  const emptyState = page.getByText('No listings yet — be the first to sell.');

  await expect(emptyState).toBeVisible();
  await page.getByRole('tab', { name: 'New' }).click();
  await expect(emptyState).toBeVisible();
});
