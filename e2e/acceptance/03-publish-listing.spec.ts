import { fillListingForm, pressButton } from '../support/selling';
import { expect, test } from '../support/test';

test('Acceptance check 3: a first listing previews its fee and appears in Home > New', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount());
  await page.getByRole('tab', { name: 'Sell' }).click();

  await fillListingForm(page, { photoCount: 3, price: '50.00' });
  await expect(page.getByText('You receive $45.00 after 10% fee.')).toBeVisible();
  await page.getByRole('button', { name: 'Pickup' }).click();
  await page.getByLabel('Street address').fill('18 Alder Street');
  await page.getByLabel('City').fill('Austin');
  await page.getByLabel('Postcode').fill('73301');
  await pressButton(page, 'Save address');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible();
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'New' }).click();

  await page.getByRole('button', { name: /^Floral sundress.*\$50\.00/ }).click();
  await expect(page.getByText('1 / 3')).toBeVisible();
});
