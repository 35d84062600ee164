import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'session', password: 'token' });

  expect(await tokenStorage.getToken()).toBe('token');
});

it('keeps the token out of backups and other devices', async () => {
  setGenericPassword.mockResolvedValue({});

  await tokenStorage.setToken('token');

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('token')).rejects.toThrow('Keychain write failed');
});
