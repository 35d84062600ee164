import { createVerificationRequest } from '../support/identity';
import { expect, test } from '../support/test';

test('Acceptance check 2: Sell opens once staff approve a pending member', async ({
  api,
  openApp,
}) => {
  const { applicant } = await createVerificationRequest(api, 'Lena Okafor');
  const page = await openApp(applicant);
  await page.getByRole('tab', { name: 'Sell' }).click();
  await page.getByRole('button', { name: 'Browse while you wait' }).click();

  const staff = await api.createAccount({ role: 'staff' });
  const staffPage = await openApp(staff, { screen: 'VerificationQueue' });
  await staffPage.getByRole('button', { name: 'Lena Okafor' }).click();
  await staffPage.getByRole('button', { name: 'Approve', exact: true }).click();
  await staffPage.getByRole('button', { name: 'Approve member' }).click();
  await expect(staffPage.getByText('Lena Okafor approved.')).toBeVisible();
  await page.getByRole('tab', { name: 'Sell' }).click();

  await expect(page.getByRole('heading', { name: 'Sell an item' })).toBeVisible();
});
