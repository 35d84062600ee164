import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const pickFrom = source => photoPicker.pickPhotos({ source, maxCount: 3, cameraType: 'back' });

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
});

it('returns the photo that the camera took', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  expect(await pickFrom('camera')).toEqual({ status: 'picked', uris: ['file:///a.jpg'] });
});

it.each(['denied', 'blocked'])(
  'does not open the camera when the permission is %s',
  async status => {
    request.mockResolvedValue(status);

    expect(await pickFrom('camera')).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it('rejects when the device has no camera', async () => {
  request.mockResolvedValue('unavailable');
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(pickFrom('camera')).rejects.toThrow('errorCode=camera_unavailable');
});

it('reports a cancelled picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickFrom('gallery')).toEqual({ status: 'cancelled' });
});

it('reports denied photo access', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  expect(await pickFrom('gallery')).toEqual({ status: 'denied' });
});

it('opens the gallery without asking for a permission', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await pickFrom('gallery');

  expect(request).not.toHaveBeenCalled();
});
