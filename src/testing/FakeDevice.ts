/** In-memory `DeviceServices`. Render two apps on one device to simulate a restart. */
export function createFakeDevice() {
  const items = new Map();
  const connectivityListeners = new Set();
  let token = null;
  let isConnected = true;
  let photoCount = 0;

  const services = {
    tokenStorage: {
      getToken: async () => token,
      setToken: async value => {
        token = value;
      },
      deleteToken: async () => {
        token = null;
      },
    },
    keyValueStorage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'picked', uris: ['file:///picked.jpg'] })),
      openSettings: jest.fn(async () => {}),
    },
    photoStore: {
      importPhoto: jest.fn(async (_uri, retention) => ({
        fileName: `${++photoCount}.jpg`,
        retention,
      })),
      getPhotoUri: ({ fileName }) => `file:///${fileName}`,
      createUploadBody: jest.fn(async () => new FormData()),
      deletePhoto: jest.fn(),
      deleteTemporaryPhotos: jest.fn(),
    },
    DatePicker: jest.fn(() => null),
    hideSplash: jest.fn(),
  };

  function setConnected(value) {
    isConnected = value;
    connectivityListeners.forEach(listener => listener(value));
  }

  return { services, items, setConnected };
}
