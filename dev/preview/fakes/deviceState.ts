import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface DeviceState {
  isOffline: boolean;
  isCameraDenied: boolean;
  isGalleryDenied: boolean;
}

/** The fake phone's switches, which survive a reload. */
export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({ isOffline: false, isCameraDenied: false, isGalleryDenied: false }),
    {
      name: 'preview:device',
    },
  ),
);
