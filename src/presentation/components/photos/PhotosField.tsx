import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../../data/api/ApiError';
import { useHasUploadFailed, useResolvePhotoUrls } from '../../../data/queries/uploads';
import { type FormPhoto, getPhotoKey } from '../../../domain/photos';
import { useDeletePhotoFiles } from '../../hooks/useDeletePhotoFiles';
import { sizes, spacing, useTheme } from '../../theme';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { Field, type FieldProps } from '../Field';
import { Row } from '../Stack';
import { StatusPill } from '../StatusPill';
import { useShowToast } from '../Toast';
import { Touchable } from '../Touchable';
import { FormPhotoView } from './FormPhotoView';
import { UploadCard } from './UploadCard';
import { usePhotoPicker } from './usePhotoPicker';

// Keeps pixel rounding from wrapping a full row of tiles.
const ROUNDING_TOLERANCE = 0.1;

interface Props extends Omit<FieldProps, 'counter'> {
  photos: FormPhoto[];
  onChange(photos: FormPhoto[]): void;
  maxCount: number;
  /** What the photos show, as in "your item". */
  subject: string;
  /** Marks the first photo as the cover and lets another take its position. */
  hasCover?: boolean;
}

/** A grid of draft photos that upload as they are added. Submit with `useResolvePhotoUrls`. */
export function PhotosField({
  photos,
  onChange,
  maxCount,
  subject,
  hasCover,
  ...fieldProps
}: Props) {
  const deletePhotoFiles = useDeletePhotoFiles();
  const resolvePhotoUrls = useResolvePhotoUrls();
  const showToast = useShowToast();
  const [menu, setMenu] = useState({ isOpen: false, index: 0, hasUploadFailed: false });
  const hasUploadFailed = useHasUploadFailed();
  const picker = usePhotoPicker({
    retention: 'draft',
    maxCount: maxCount - photos.length,
    subject,
    onPicked: files => onChange([...photos, ...files]),
  });

  const columnCount = useTheme().isLargeText ? 3 : 4;
  const rowWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const width = (rowWidth - (columnCount - 1) * spacing.sm) / columnCount - ROUNDING_TOLERANCE;
  const tileSize = { width, height: width / sizes.cardPhotoAspectRatio };

  function listActions(): SheetAction[] {
    const photo = photos[menu.index];
    const otherPhotos = photos.filter(other => other !== photo);
    const actions: SheetAction[] = [];
    if (menu.hasUploadFailed) {
      const retryUpload = () =>
        resolvePhotoUrls([photo]).catch(error => showToast(getErrorMessage(error)));
      actions.push({ label: 'Retry upload', icon: 'refresh-cw', onPress: retryUpload });
    }
    if (hasCover && menu.index > 0) {
      actions.push({
        label: 'Make cover',
        icon: 'star',
        onPress: () => onChange([photo, ...otherPhotos]),
      });
    }
    const removePhoto = () => {
      onChange(otherPhotos);
      deletePhotoFiles([photo]);
    };
    return [
      ...actions,
      { label: 'Remove photo', icon: 'trash-2', isDestructive: true, onPress: removePhoto },
    ];
  }

  return (
    <Field {...fieldProps} counter={`${photos.length} of ${maxCount}`}>
      <Row gap="sm" isWrapping>
        {photos.map((photo, index) => (
          <Touchable
            key={getPhotoKey(photo)}
            aria-label={`Photo ${index + 1}`}
            disabled={picker.isImporting}
            onPress={() =>
              setMenu({ isOpen: true, index, hasUploadFailed: hasUploadFailed(photo) })
            }
            style={tileSize}
          >
            <FormPhotoView photo={photo} />
            {hasCover && index === 0 && (
              <View style={styles.coverLabel}>
                <StatusPill label="Cover" tone="overlay" />
              </View>
            )}
          </Touchable>
        ))}
        {photos.length < maxCount && (
          <UploadCard
            label={
              photos.length === 0
                ? `Add up to ${maxCount} photos`
                : fieldProps.label
                  ? 'Add'
                  : `${photos.length} of ${maxCount}`
            }
            accessibilityLabel="Add photos"
            isCompact={photos.length > 0}
            isBusy={picker.isImporting}
            isInvalid={Boolean(fieldProps.error)}
            onPress={picker.openPicker}
            style={photos.length === 0 ? styles.emptyCard : tileSize}
          />
        )}
      </Row>
      {picker.sheets}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        title={`Photo ${menu.index + 1}`}
        actions={listActions()}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flex: 1, minHeight: 128 },
  coverLabel: { position: 'absolute', left: 6, bottom: 6 },
});
