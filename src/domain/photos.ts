import type { PhotoFile } from '../services/DeviceServices';

/** A photo in a form: a file on the phone, or a photo that the server already holds. */
export type FormPhoto = PhotoFile | { url: string };

export function isPhotoFile(photo: FormPhoto): photo is PhotoFile {
  return 'fileName' in photo;
}

export function getPhotoKey(photo: FormPhoto): string {
  return isPhotoFile(photo) ? photo.fileName : photo.url;
}
