// A 2 × 2 PNG.
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAF0lEQVR4nGO8u+CusMZXpp3nXn978wYAN94IzrAlrYIAAAAASUVORK5CYII=';

export function createPhotoFile(name = 'photo.png') {
  return { name, mimeType: 'image/png', buffer: Buffer.from(PNG_BASE64, 'base64') };
}

/** Answers the open source sheet with `photoCount` photos from the gallery. */
export async function chooseGalleryPhotos(page, photoCount = 1) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  const files = Array.from({ length: photoCount }, (_, index) => createPhotoFile(`${index}.png`));
  await (await chooserPromise).setFiles(files);
}

/** Sets the `DateField` that has `label` to a `YYYY-MM-DD` date. */
export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(`Pick ${label}`).fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}
