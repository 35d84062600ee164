import { chooseGalleryPhotos } from '../support/pickers';
import { pressButton } from '../support/selling';
import { expect, test } from '../support/test';

test('Acceptance check 12: a denied camera is explained and the gallery is offered', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount(), {
    screen: 'ListingForm',
    device: { isCameraDenied: true },
  });

  await pressButton(page, 'Add photos');
  await pressButton(page, 'Take a photo');

  const sheet = page.getByRole('dialog', { name: 'Camera access is off' });
  await expect(sheet).toContainText('Sorella uses your camera to take photos of your item.');
  await expect(sheet.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await chooseGalleryPhotos(page);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
});
