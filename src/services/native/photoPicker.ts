import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoPicker, PickResult } from '../DeviceServices';

function convertResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`Photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  return didCancel
    ? { status: 'cancelled' }
    : { status: 'picked', uris: assets.flatMap(asset => asset.uri ?? []) };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount, cameraType }) {
    if (source === 'gallery') {
      // The system picker needs no permission. `compatible` has iOS convert HEIC to JPEG.
      return convertResponse(
        await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
          assetRepresentationMode: 'compatible',
        }),
      );
    }
    // The picker never asks for the camera itself, and Android reports `blocked` only to `request`.
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status === RESULTS.DENIED || status === RESULTS.BLOCKED) {
      return { status: 'denied' };
    }
    return convertResponse(
      await launchCamera({ mediaType: 'photo', cameraType, presentationStyle: 'fullScreen' }),
    );
  },
  openSettings: () => openSettings(),
};
