import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useUploadQuery } from '../../../data/queries/uploads';
import { type FormPhoto, isPhotoFile } from '../../../domain/photos';
import type { PhotoFile } from '../../../services/DeviceServices';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Text } from '../Text';

function UploadStatus({ file }: { file: PhotoFile }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const upload = useUploadQuery(file, isOnline);
  if (upload.isSuccess || !isOnline) {
    return null;
  }
  return (
    <View style={styles.status}>
      {upload.isFetching ? (
        <ActivityIndicator aria-label="Uploading" color={colors.onBrand} />
      ) : (
        <>
          <Icon name="cloud-alert" color="onBrand" />
          <Text variant="tabLabel" color="onBrand" align="center">
            Not uploaded
          </Text>
        </>
      )}
    </View>
  );
}

/** Fills its parent with a form's photo, and uploads it in the background while mounted. */
export const FormPhotoView = memo(function FormPhotoContent({ photo }: { photo: FormPhoto }) {
  const { photoStore } = useServices();
  return (
    <View style={useStyles().frame}>
      <Photo
        uri={isPhotoFile(photo) ? photoStore.getPhotoUri(photo) : photo.url}
        style={StyleSheet.absoluteFill}
      />
      {isPhotoFile(photo) && <UploadStatus file={photo} />}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: radii.photo },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
}));
