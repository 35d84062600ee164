import { screen } from '@testing-library/react-native';

import { MEMBER } from '../../../testing/fixtures';
import { addGalleryPhoto, pressControl } from '../../../testing/interactions';
import { createRefusal, renderApp } from '../../../testing/renderApp';

it('leaves no personal details in the drafts once they are submitted', async () => {
  const user = { ...MEMBER, verification: 'none' };
  const { device } = await renderApp({
    screen: 'Verification',
    user,
    routes: {
      'POST /media': { url: 'http://api.test/media/1' },
      'POST /verification-requests': () => Object.assign(user, { verification: 'pending' }),
    },
  });
  await addGalleryPhoto('Add a selfie');
  await addGalleryPhoto('Add your ID');
  await pressControl(/I am a woman/, 'checkbox');

  await pressControl('Submit for review');

  expect(screen.getByText('We’re reviewing your details')).toBeOnTheScreen();
  expect(device.items.get(`drafts:${MEMBER.id}`)).not.toContain(MEMBER.birthDate);
});

it('says why a photo was refused', async () => {
  const message = 'This photo is too narrow. Crop it or choose another.';
  await renderApp({
    screen: 'Verification',
    user: { ...MEMBER, verification: 'none' },
    routes: { 'POST /media': createRefusal(422, 'invalid_input', message, { file: message }) },
  });
  await addGalleryPhoto('Add a selfie');
  await addGalleryPhoto('Add your ID');
  await pressControl(/I am a woman/, 'checkbox');

  await pressControl('Submit for review');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
