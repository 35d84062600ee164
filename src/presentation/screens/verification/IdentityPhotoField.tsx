import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { VerificationInput, VerificationValues } from '../../../domain/verification';
import { Field } from '../../components/Field';
import { FormPhotoView } from '../../components/photos/FormPhotoView';
import { UploadCard } from '../../components/photos/UploadCard';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { useDeletePhotoFiles } from '../../hooks/useDeletePhotoFiles';
import { spacing } from '../../theme';

const PHOTO_KINDS = {
  selfie: {
    addLabel: 'Add a selfie',
    subject: 'your face',
    changeLabel: 'Change your selfie',
    hint: 'Your face, in good light',
    icon: 'scan-face',
    cameraType: 'front',
  },
  idPhoto: {
    addLabel: 'Add your ID',
    subject: 'your ID',
    changeLabel: 'Change your ID photo',
    hint: 'Passport, licence or ID card',
    icon: 'id-card',
    cameraType: 'back',
  },
} as const;

interface Props {
  control: Control<VerificationInput, unknown, VerificationValues>;
  name: keyof typeof PHOTO_KINDS;
}

export function IdentityPhotoField({ control, name }: Props) {
  const { addLabel, changeLabel, subject, hint, icon, cameraType } = PHOTO_KINDS[name];
  const { field, fieldState } = useController({ control, name });
  const deletePhotoFiles = useDeletePhotoFiles();
  const photo = field.value;
  const { openPicker, isImporting, sheets } = usePhotoPicker({
    retention: 'temporary',
    maxCount: 1,
    cameraType,
    subject,
    onPicked: ([pickedPhoto]) => {
      field.onChange(pickedPhoto);
      deletePhotoFiles(photo ? [photo] : []);
    },
  });
  return (
    <Field hint={hint} error={fieldState.error?.message} style={styles.field}>
      {photo && !isImporting ? (
        <Touchable
          aria-label={changeLabel}
          onPress={openPicker}
          style={[styles.card, styles.photo]}
        >
          <FormPhotoView photo={photo} />
          <StatusPill label="Change" tone="overlay" icon="camera" />
        </Touchable>
      ) : (
        <UploadCard
          label={addLabel}
          icon={icon}
          isBusy={isImporting}
          isInvalid={fieldState.invalid}
          onPress={openPicker}
          style={styles.card}
        />
      )}
      {sheets}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  card: { minHeight: 132 },
  photo: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.sm },
});
