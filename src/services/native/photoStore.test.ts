import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';

import { photoStore } from './photoStore';

const MAX_BYTES = 1000;
const PICKED_URI = 'file:///cache/picked.heic';
const mockPaths = new Set();

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  FileSystem: {
    exists: async path => mockPaths.has(path),
    mkdir: async path => mockPaths.add(path),
    unlink: async path => mockPaths.delete(path),
    mv: async (source, target) => mockPaths.delete(source) && mockPaths.add(target),
    ls: async directory =>
      [...mockPaths]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.split('/').pop()),
  },
}));

function mockEncodedSizes(...sizes) {
  ImageResizer.createResizedImage.mockReset();
  sizes.forEach((size, index) =>
    ImageResizer.createResizedImage.mockImplementationOnce(async () => {
      const path = `/cache/encoded-${index}.jpg`;
      mockPaths.add(path);
      return { path, size };
    }),
  );
}

const listJpegPaths = () => [...mockPaths].filter(path => path.endsWith('.jpg'));

beforeEach(() => {
  mockPaths.clear();
  mockPaths.add(PICKED_URI);
  mockEncodedSizes(MAX_BYTES, MAX_BYTES);
});

afterEach(() => jest.restoreAllMocks());

it('re-encodes HEIC as a JPEG without metadata', async () => {
  await photoStore.importPhoto(PICKED_URI, 'draft', MAX_BYTES);

  const [uri, , , format, , , , keepMeta] = ImageResizer.createResizedImage.mock.lastCall;
  expect({ uri, format, keepMeta }).toEqual({ uri: PICKED_URI, format: 'JPEG', keepMeta: false });
});

it('keeps only the first encoding that fits, where the system does not purge it', async () => {
  mockEncodedSizes(MAX_BYTES + 1, MAX_BYTES);

  const { fileName } = await photoStore.importPhoto(PICKED_URI, 'draft', MAX_BYTES);

  expect(listJpegPaths()).toEqual([`/documents/draft-photos/${fileName}`]);
});

it('rejects a photo that is still too large at the lowest quality', async () => {
  mockEncodedSizes(MAX_BYTES + 1, MAX_BYTES + 1, MAX_BYTES + 1);

  await expect(photoStore.importPhoto(PICKED_URI, 'draft', MAX_BYTES)).rejects.toThrow(
    'maxBytes=1000',
  );
});

it('deletes the picker’s copy', async () => {
  await photoStore.importPhoto(PICKED_URI, 'temporary', MAX_BYTES);

  expect(mockPaths.has(PICKED_URI)).toBe(false);
});

it('leaves an original from an Android gallery', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const originalUri = 'file:///storage/DCIM/original.heic';
  mockPaths.add(originalUri);

  await photoStore.importPhoto(originalUri, 'draft', MAX_BYTES);

  expect(mockPaths.has(originalUri)).toBe(true);
});

it('rejects an upload whose file is missing', async () => {
  const file = { fileName: 'missing.jpg', retention: 'draft' };

  await expect(photoStore.createUploadBody(file)).rejects.toThrow('fileName=missing.jpg');
});

it('deletes temporary photos and keeps draft photos', async () => {
  await photoStore.importPhoto(PICKED_URI, 'temporary', MAX_BYTES);
  const { fileName } = await photoStore.importPhoto(PICKED_URI, 'draft', MAX_BYTES);

  await photoStore.deleteTemporaryPhotos();

  expect(listJpegPaths()).toEqual([`/documents/draft-photos/${fileName}`]);
});
