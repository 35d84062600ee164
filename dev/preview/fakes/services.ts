import type { DeviceServices } from '../../../src/services/DeviceServices';
import { fakeConnectivity } from './connectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakePhotoStore, fakePhotoPicker } from './photos';

const TOKEN_STORAGE_KEY = 'preview:token';

export async function createFakeDeviceServices(): Promise<DeviceServices> {
  return {
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
      setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    connectivity: fakeConnectivity,
    photoPicker: fakePhotoPicker,
    photoStore: await createFakePhotoStore(),
    DatePicker: FakeDatePicker,
    hideSplash: async () => {},
  };
}
