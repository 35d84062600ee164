import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { isRetryableError } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useRequestCodeMutation } from '../../../data/queries/auth';
import { useConfig } from '../../../data/queries/config';
import { splitPhone } from '../../../domain/phones';
import { createSignInSchema, type SignInMode, type SignInValues } from '../../../domain/signIn';
import { useSession } from '../../../store/session';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { hasFieldErrors, showFieldErrors } from '../../hooks/formErrors';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { BenefitStrip } from './Benefits';
import { BrandScreen } from './BrandScreen';
import { CallingCodeButton } from './CallingCodeButton';

const MODE_LABELS = { signIn: 'Sign in', createAccount: 'Create account' };
const INTRODUCTIONS = {
  signIn: {
    title: 'Welcome back',
    message: 'We’ll email a 6-digit code to the address on your account.',
  },
  createAccount: {
    title: 'Join Sorella',
    message: 'You sign in with your number, and we email you a code. There’s no password.',
  },
};

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const mode = route.params?.mode ?? 'signIn';
  const isCreatingAccount = mode === 'createAccount';
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const hasExpired = useSession(state => state.hasExpired);
  const [region, setRegion] = useState(useConfig().phoneRegion);
  const codeRequest = useRequestCodeMutation();
  const form = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: zodResolver(createSignInSchema(mode, region)),
  });

  function changeMode(nextMode: SignInMode) {
    form.clearErrors();
    navigation.setParams({ mode: nextMode });
  }

  /** Formats a complete number, and moves a typed country code to its button. */
  function formatPhoneField() {
    const phone = splitPhone(form.getValues('phone'), region);
    if (phone) {
      setRegion(phone.region);
      form.setValue('phone', phone.text);
    }
  }

  const requestCode = form.handleSubmit(({ phone, email }: SignInValues) => {
    if (codeRequest.isPending) {
      return;
    }
    const recipient = isCreatingAccount ? { phone, email } : { phone };
    codeRequest.mutate(recipient, {
      onSuccess: () => navigation.navigate('CodeEntry', recipient),
      onError: error => showFieldErrors(form, error),
    });
  });

  const actions = (
    <>
      <ErrorNotice error={hasFieldErrors(codeRequest.error) ? null : codeRequest.error} />
      <OfflineHint />
      <Button
        label={isRetryableError(codeRequest.error) ? 'Retry' : 'Send code'}
        isBusy={codeRequest.isPending}
        isDisabled={!isOnline}
        onPress={requestCode}
      />
    </>
  );

  return (
    <BrandScreen
      actions={actions}
      footnote={!isCreatingAccount && !hasExpired && <BenefitStrip />}
      submitCount={form.formState.submitCount}
    >
      <SegmentedControl options={MODE_LABELS} value={mode} onChange={changeMode} />
      <Column>
        <Text variant="title" role="heading">
          {INTRODUCTIONS[mode].title}
        </Text>
        {!isLargeText && <Text color="textMuted">{INTRODUCTIONS[mode].message}</Text>}
      </Column>
      {hasExpired && !isCreatingAccount && (
        <Notice
          tone="warning"
          icon="clock"
          message="Your session has ended. Sign in again to carry on. Your drafts are safe."
        />
      )}
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone number"
        leading={
          <CallingCodeButton
            region={region}
            onChange={chosenRegion => {
              setRegion(chosenRegion);
              form.clearErrors('phone');
            }}
          />
        }
        autoComplete="tel"
        inputMode="tel"
        onBlur={formatPhoneField}
        onSubmitEditing={() => (isCreatingAccount ? form.setFocus('email') : requestCode())}
      />
      {isCreatingAccount && (
        <FormTextField
          control={form.control}
          name="email"
          label="Email address"
          autoComplete="email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => requestCode()}
        />
      )}
      {/* With large text it would push the fields off the screen. */}
      {isLargeText && <Text color="textMuted">{INTRODUCTIONS[mode].message}</Text>}
    </BrandScreen>
  );
}
