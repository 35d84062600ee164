import type { ComponentType } from 'react';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PickOptions {
  source: PhotoSource;
  maxCount: number;
  cameraType: 'front' | 'back';
}

export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Asks for the permission if needed. Rejects if the camera or picker fails. */
  pickPhotos(options: PickOptions): Promise<PickResult>;
  openSettings(): Promise<void>;
}

/** A `draft` file survives restarts. A `temporary` one is deleted at the next launch. */
export type PhotoRetention = 'draft' | 'temporary';

export interface PhotoFile {
  fileName: string;
  retention: PhotoRetention;
}

export interface PhotoStore {
  /** Re-encodes a picked photo as a JPEG of at most `maxBytes` and keeps it, or rejects. */
  importPhoto(uri: string, retention: PhotoRetention, maxBytes: number): Promise<PhotoFile>;
  getPhotoUri(file: PhotoFile): string;
  /** Returns a multipart body with the photo as its `file` part. Rejects if the file is missing. */
  createUploadBody(file: PhotoFile): Promise<FormData>;
  /** Resolves even if the file is missing. */
  deletePhoto(file: PhotoFile): Promise<void>;
  deleteTemporaryPhotos(): Promise<void>;
}

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  initialDate: string;
  minDate?: string;
  maxDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. Each entry point passes in its own. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  /** Shows the system date picker for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  hideSplash(): Promise<void>;
}
