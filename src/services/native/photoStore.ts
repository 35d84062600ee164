import ImageResizer from '@bam.tech/react-native-image-resizer';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { PhotoFile, PhotoRetention, PhotoStore } from '../DeviceServices';

// iOS moves these directories on an update, so a draft stores a file name and never a path.
const DIRECTORIES: Record<PhotoRetention, string> = {
  draft: `${Dirs.DocumentDir}/draft-photos`,
  temporary: `${Dirs.CacheDir}/temporary-photos`,
};

// The resizer has no byte limit, so these are tried in order.
const ENCODINGS = [
  { maxDimension: 1600, quality: 82 },
  { maxDimension: 1600, quality: 65 },
  { maxDimension: 1200, quality: 55 },
];

function getPath({ fileName, retention }: PhotoFile): string {
  return `${DIRECTORIES[retention]}/${fileName}`;
}

function getPhotoUri(file: PhotoFile): string {
  return encodeURI(`file://${getPath(file)}`);
}

async function deleteFile(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Returns the path of an upright JPEG without metadata, whatever the format of `uri`. */
async function encodeJpeg(uri: string, maxBytes: number): Promise<string> {
  for (const { maxDimension, quality } of ENCODINGS) {
    const rotation = 0;
    const keepMeta = false;
    const { path, size } = await ImageResizer.createResizedImage(
      uri,
      maxDimension,
      maxDimension,
      'JPEG',
      quality,
      rotation,
      null,
      keepMeta,
      {
        onlyScaleDown: true,
      },
    );
    if (size <= maxBytes) {
      return path;
    }
    await deleteFile(path);
  }
  throw new Error(`Photo exceeds maxBytes=${maxBytes} at the lowest quality`);
}

/** On Android a third-party gallery can hand over the member's original instead of a copy. */
function isPickerCopy(uri: string): boolean {
  return Platform.OS === 'ios' || uri.startsWith(`file://${Dirs.CacheDir}/`);
}

export const photoStore: PhotoStore = {
  async importPhoto(uri, retention, maxBytes) {
    try {
      const encodedPath = await encodeJpeg(uri, maxBytes);
      // Android's `mkdir` rejects an existing directory.
      if (!(await FileSystem.exists(DIRECTORIES[retention]))) {
        await FileSystem.mkdir(DIRECTORIES[retention]);
      }
      const file = { fileName: `${nanoid()}.jpg`, retention };
      await FileSystem.mv(encodedPath, getPath(file));
      return file;
    } finally {
      // The picker's copy still has its location, and may show an identity document.
      if (isPickerCopy(uri)) {
        await deleteFile(uri);
      }
    }
  },
  getPhotoUri,
  async createUploadBody(file) {
    if (!(await FileSystem.exists(getPath(file)))) {
      throw new Error(`Photo file is missing: fileName=${file.fileName}`);
    }
    const body = new FormData();
    body.append('file', { uri: getPhotoUri(file), name: file.fileName, type: 'image/jpeg' });
    return body;
  },
  deletePhoto: file => deleteFile(getPath(file)),
  async deleteTemporaryPhotos() {
    if (await FileSystem.exists(DIRECTORIES.temporary)) {
      const fileNames = await FileSystem.ls(DIRECTORIES.temporary);
      await Promise.all(
        fileNames.map(fileName => deleteFile(getPath({ fileName, retention: 'temporary' }))),
      );
    }
  },
};
