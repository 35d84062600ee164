import AsyncStorage from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';

import type { DeviceServices } from '../DeviceServices';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { tokenStorage } from './tokenStorage';

export const nativeServices: DeviceServices = {
  tokenStorage,
  // The default store is excluded from iCloud backups.
  keyValueStorage: AsyncStorage,
  connectivity,
  photoPicker,
  photoStore,
  DatePicker,
  hideSplash: () => BootSplash.hide({ fade: true }),
};
