import { del, entries, set } from 'idb-keyval';

import type { PhotoPicker, PhotoStore, PickResult } from '../../../src/services/DeviceServices';
import { useDeviceState } from './deviceState';

const MAX_DIMENSION = 1600;
const QUALITIES = [0.85, 0.7, 0.5, 0.3];

/** Both the camera and the gallery open the browser's file chooser. */
export const fakePhotoPicker: PhotoPicker = {
  pickPhotos({ source, maxCount }) {
    const { isCameraDenied, isGalleryDenied } = useDeviceState.getState();
    return new Promise<PickResult>(resolve => {
      if (source === 'camera' ? isCameraDenied : isGalleryDenied) {
        return resolve({ status: 'denied' });
      }
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = source === 'gallery' && maxCount > 1;
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () =>
        resolve({
          status: 'picked',
          uris: [...input.files!].map(file => URL.createObjectURL(file)),
        });
      input.click();
    });
  },
  async openSettings() {
    useDeviceState.setState({ isCameraDenied: false, isGalleryDenied: false });
  },
};

async function compressPhoto(uri: string, maxBytes: number): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, MAX_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  for (const quality of QUALITIES) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (blob.size <= maxBytes) {
      return blob;
    }
  }
  throw new Error(`Photo exceeds maxBytes=${maxBytes} at the lowest quality`);
}

/** Keeps draft photos in IndexedDB, and temporary ones only in memory. */
export async function createFakePhotoStore(): Promise<PhotoStore> {
  const storedPhotos = await entries<string, Blob>();
  const uris = new Map(
    storedPhotos.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );
  return {
    async importPhoto(uri, retention, maxBytes) {
      const blob = await compressPhoto(uri, maxBytes);
      const fileName = `${retention}-${crypto.randomUUID()}.jpg`;
      uris.set(fileName, URL.createObjectURL(blob));
      if (retention === 'draft') {
        await set(fileName, blob);
      }
      return { fileName, retention };
    },
    getPhotoUri: ({ fileName }) => uris.get(fileName) ?? '',
    async createUploadBody({ fileName }) {
      const uri = uris.get(fileName);
      if (!uri) {
        throw new Error(`Photo file is missing: fileName=${fileName}`);
      }
      const body = new FormData();
      body.append('file', await (await fetch(uri)).blob(), fileName);
      return body;
    },
    async deletePhoto({ fileName }) {
      uris.delete(fileName);
      await del(fileName);
    },
    async deleteTemporaryPhotos() {
      [...uris.keys()]
        .filter(name => name.startsWith('temporary-'))
        .forEach(name => uris.delete(name));
    },
  };
}
