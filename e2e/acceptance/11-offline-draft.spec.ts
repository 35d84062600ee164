import { restartApp } from '../support/device';
import { addListingPhotos, createSeller } from '../support/selling';
import { expect, test } from '../support/test';

test('Acceptance check 11: a draft survives an offline restart with Publish disabled', async ({
  api,
  openApp,
}) => {
  const seller = await createSeller(api);
  const page = await openApp(seller);
  const readCache = () => page.evaluate(key => localStorage[key], `cache:${seller.user.id}`);
  await expect.poll(readCache).toMatch(/(?=.*"config")(?=.*"me")/);
  await restartApp(page, { isOffline: true });
  await page.getByRole('tab', { name: 'Sell' }).click();
  await addListingPhotos(page, 3);
  await page.getByRole('textbox', { name: 'Title' }).fill('Linen shirt');
  await page.getByRole('radio', { name: 'Clothes' }).click();

  await restartApp(page, { isOffline: true });
  await page.getByRole('tab', { name: 'Sell' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Linen shirt');
  await expect(page.getByRole('radio', { name: 'Clothes' })).toBeChecked();
  const photos = page.getByRole('button', { name: /^Photo \d/ }).locator('img');
  await expect
    .poll(() => photos.evaluateAll(images => images.map(image => image.naturalWidth)))
    .toEqual([2, 2, 2]);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
});
