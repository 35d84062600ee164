import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { isRetryableError } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useMe } from '../../../data/queries/me';
import { getLatestBirthDate } from '../../../domain/verification';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { OptionCard } from '../../components/OptionCard';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useTheme } from '../../theme';
import { IdentityPhotoField } from './IdentityPhotoField';
import { useVerificationForm } from './useVerificationForm';

const INITIAL_PICKER_AGE_YEARS = 30;
const MIN_TWO_COLUMN_WIDTH = 375;

export function VerificationForm() {
  const { verification, rejectReason } = useMe();
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  const isStacked = useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH || isLargeText;
  const DetailsLayout = isStacked ? Column : Row;
  const { form, submitForm, submissionError } = useVerificationForm();
  const { control, formState } = form;
  const hasPhotos = useWatch({ control, name: ['selfie', 'idPhoto'] }).some(Boolean);
  const isRejected = verification === 'rejected';

  return (
    <Screen
      header={<Header title="Verification" />}
      submitCount={formState.submitCount}
      footer={
        <>
          <ErrorNotice error={submissionError} />
          <OfflineHint />
          <Button
            label={isRetryableError(submissionError) ? 'Retry' : 'Submit for review'}
            isBusy={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      {isRejected && (
        <Notice
          tone="danger"
          icon="circle-alert"
          title="We couldn’t verify you"
          message={rejectReason ?? undefined}
        />
      )}
      <Column>
        <Text variant="title" role="heading">
          {isRejected ? 'Let’s try again' : 'Let’s confirm it’s you'}
        </Text>
        <Text color="textMuted">
          {isRejected
            ? 'Check your details and add new photos.'
            : 'Every member is checked by our team.'}
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label="Full name"
        hint="As on your ID. Other members see only your first name."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DetailsLayout gap="md" align="stretch">
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Date of birth"
              value={field.value}
              onChange={field.onChange}
              initialDate={getLatestBirthDate(INITIAL_PICKER_AGE_YEARS)}
              maxDate={getLatestBirthDate(0)}
              error={fieldState.error?.message}
              style={!isStacked && styles.column}
            />
          )}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          autoComplete="tel"
          inputMode="tel"
          style={!isStacked && styles.column}
        />
      </DetailsLayout>
      <Row gap="md" align="flex-start">
        <IdentityPhotoField control={control} name="selfie" />
        <IdentityPhotoField control={control} name="idPhoto" />
      </Row>
      <Controller
        control={control}
        name="declaredWoman"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <OptionCard
              role="checkbox"
              label="I am a woman"
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </Field>
        )}
      />
      <Notice
        tone="primary"
        icon="lock"
        title="Private"
        message="Only our review team sees these photos. We delete them once we’ve decided."
      />
      <DiscardGuard
        isEnabled={hasPhotos}
        title="Discard your photos?"
        message="We’ll keep what you typed, but we don’t keep a selfie or ID photo on this phone."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
