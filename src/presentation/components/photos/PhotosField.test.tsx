import { act, screen } from '@testing-library/react-native';

import { addGalleryPhoto, pressControl } from '../../../testing/interactions';
import { advanceTime, renderApp } from '../../../testing/renderApp';

const SLOW_FILE = { fileName: 'slow.jpg', retention: 'draft' };

async function openForm(routes = {}) {
  const app = await renderApp({
    screen: 'ListingForm',
    routes: { 'POST /media': { url: 'http://api.test/media/1' }, ...routes },
  });
  return { ...app, ...app.device.services };
}

/** Starts adding a photo, and returns the function that finishes compressing it. */
async function startSlowImport(photoStore) {
  let resolveImport;
  photoStore.importPhoto.mockReturnValueOnce(
    new Promise(resolve => {
      resolveImport = resolve;
    }),
  );
  await addGalleryPhoto();
  return () => act(async () => resolveImport(SLOW_FILE));
}

it('offers the gallery when only the camera is denied', async () => {
  const { photoPicker } = await openForm();
  photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });
  await pressControl('Add photos');

  await pressControl(/Take a photo/);
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await advanceTime(300);
  await pressControl('Choose from gallery');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

it('explains denied photo access and links to Settings', async () => {
  const { photoPicker } = await openForm();
  photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });

  await addGalleryPhoto();
  await advanceTime(300);
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await pressControl('Open Settings');

  expect(photoPicker.openSettings).toHaveBeenCalledTimes(1);
});

it('does not restore discarded photos when an import ends', async () => {
  const { photoStore } = await openForm();
  await addGalleryPhoto();
  const finishImport = await startSlowImport(photoStore);
  await pressControl('Discard draft');
  await pressControl('Discard');

  await finishImport();

  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
});

it('deletes a photo whose import ends after the form has closed', async () => {
  const { photoStore } = await openForm();
  const finishImport = await startSlowImport(photoStore);
  await pressControl('Close');

  await finishImport();

  expect(photoStore.deletePhoto).toHaveBeenCalledWith(SLOW_FILE);
});

it('uploads one photo at a time', async () => {
  const { photoPicker, requests } = await openForm({ 'POST /media': () => new Promise(() => {}) });
  photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris: ['a', 'b', 'c'] });

  await addGalleryPhoto();
  await advanceTime(100);

  expect(screen.getAllByLabelText('Uploading')).toHaveLength(3);
  expect(requests.filter(({ route }) => route === 'POST /media')).toHaveLength(1);
});
