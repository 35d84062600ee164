import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useConfig } from '../../../data/queries/config';
import { formatCount } from '../../../domain/text';
import type { PhotoFile, PhotoRetention, PhotoSource } from '../../../services/DeviceServices';
import { useServices } from '../../../services/ServicesContext';
import { useDeletePhotoFiles } from '../../hooks/useDeletePhotoFiles';
import { ActionSheet } from '../ActionSheet';
import { useShowToast } from '../Toast';
import { PermissionSheet } from './PermissionSheet';

interface Options {
  retention: PhotoRetention;
  maxCount: number;
  cameraType?: 'front' | 'back';
  /** What the photos show, as in "your item". */
  subject: string;
  onPicked(files: PhotoFile[]): void;
}

interface PhotoPickerControls {
  openPicker(): void;
  /** True while picked photos are being compressed. */
  isImporting: boolean;
  /** The source and permission sheets, which the caller must render. */
  sheets: ReactElement;
}

/** Offers the camera or the gallery, explains a denied permission, and compresses the result. */
export function usePhotoPicker({
  retention,
  maxCount,
  cameraType = 'back',
  subject,
  onPicked,
}: Options): PhotoPickerControls {
  const { photoPicker, photoStore } = useServices();
  const { maxPhotoBytes } = useConfig().limits;
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'source' | 'permission' | null>(null);
  const [lastSource, setLastSource] = useState<PhotoSource>('camera');
  const [isImporting, setIsImporting] = useState(false);
  const deletePhotoFiles = useDeletePhotoFiles();

  // Picking and compressing take seconds, in which the form can change or close.
  const receiveFilesRef = useRef(onPicked);
  useEffect(() => {
    receiveFilesRef.current = onPicked;
    return () => {
      receiveFilesRef.current = deletePhotoFiles;
    };
  });

  async function importPhotos(uris: string[]) {
    setIsImporting(true);
    const files: PhotoFile[] = [];
    let failureCount = 0;
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const uri of uris.slice(0, maxCount)) {
      try {
        files.push(await photoStore.importPhoto(uri, retention, maxPhotoBytes));
      } catch {
        failureCount += 1;
      }
    }
    setIsImporting(false);
    if (files.length > 0) {
      receiveFilesRef.current(files);
    }
    if (failureCount > 0) {
      showToast(`We couldn’t read ${formatCount(failureCount, 'photo')}. Try another.`);
    } else if (uris.length > maxCount) {
      showToast(`There was room for ${formatCount(maxCount, 'more photo')}.`);
    }
  }

  async function pickFrom(source: PhotoSource) {
    setOpenSheet(null);
    setLastSource(source);
    const result = await photoPicker.pickPhotos({ source, maxCount, cameraType }).catch(() => null);
    if (result === null) {
      showToast(`We couldn’t open your ${source}. Try again.`);
    } else if (result.status === 'denied') {
      setOpenSheet('permission');
    } else if (result.status === 'picked') {
      await importPhotos(result.uris);
    }
  }

  const closeSheet = () => setOpenSheet(null);
  const sheets = (
    <>
      <ActionSheet
        isOpen={openSheet === 'source'}
        onClose={closeSheet}
        title={maxCount === 1 ? 'Add a photo' : 'Add photos'}
        actions={[
          { label: 'Take a photo', icon: 'camera', onPress: () => pickFrom('camera') },
          { label: 'Choose from gallery', icon: 'images', onPress: () => pickFrom('gallery') },
        ]}
      />
      <PermissionSheet
        isOpen={openSheet === 'permission'}
        onClose={closeSheet}
        deniedSource={lastSource}
        subject={subject}
        onChooseGallery={() => pickFrom('gallery')}
      />
    </>
  );
  return { openPicker: () => setOpenSheet('source'), isImporting, sheets };
}
