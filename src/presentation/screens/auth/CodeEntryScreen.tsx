import { useState } from 'react';

import { isRetryableError } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../../data/queries/auth';
import { useConfig } from '../../../data/queries/config';
import { formatPhone } from '../../../domain/phones';
import { CODE_LENGTH } from '../../../domain/signIn';
import { preventLineBreaks } from '../../../domain/text';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { Screen } from '../../components/Screen';
import { StatusHero } from '../../components/StatusHero';
import { useShowToast } from '../../components/Toast';
import { hasFieldErrors } from '../../hooks/formErrors';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>) {
  const { phone, email } = route.params;
  const { phoneRegion, supportEmail } = useConfig();
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const verification = useVerifyCodeMutation();
  const codeRequest = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);
  const isVerifying = verification.isPending || verification.isSuccess;
  const destination =
    email ?? `the email address for ${preventLineBreaks(formatPhone(phone, phoneRegion))}`;

  function verifyCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) {
      setCodeError(`Enter all ${CODE_LENGTH} digits.`);
      return;
    }
    codeRequest.reset();
    verification.mutate(
      { phone, code: enteredCode },
      {
        onError: error => {
          if (hasFieldErrors(error)) {
            setCode('');
            setCodeError(error.message);
          }
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function resendCode() {
    verification.reset();
    codeRequest.mutate(route.params, {
      onSuccess: () => {
        setCode('');
        setCodeError(undefined);
        setResendCount(resendCount + 1);
        showToast('We’ve sent a new code.');
      },
    });
  }

  return (
    <Screen
      header={<Header title="Enter your code" />}
      footer={
        <>
          <OfflineHint />
          <Button
            label={isRetryableError(verification.error) ? 'Retry' : 'Continue'}
            isBusy={isVerifying}
            isDisabled={!isOnline}
            onPress={() => verifyCode(code)}
          />
        </>
      }
    >
      <StatusHero
        icon={isLargeText ? undefined : 'mail-open'}
        iconSize={72}
        title="Check your email"
        message={`Enter the ${CODE_LENGTH}-digit code sent to ${destination}.`}
      />
      <CodeInput code={code} onChange={changeCode} error={codeError} />
      <ErrorNotice
        error={
          hasFieldErrors(verification.error) ? null : (verification.error ?? codeRequest.error)
        }
      />
      <ResendButton
        key={resendCount}
        isBusy={codeRequest.isPending}
        isDisabled={!isOnline || isVerifying}
        onPress={resendCode}
      />
      <Notice
        tone="primary"
        icon="info"
        title="No email?"
        message={
          email
            ? 'Check your spam folder. If this number already has an account, the code went to that account’s email address.'
            : `Check your spam folder. If you’re new here, create an account first. If you’ve lost your email address, write to ${supportEmail}.`
        }
      />
      <Button
        label={email ? 'Change number or email' : 'Create an account'}
        variant="text"
        onPress={() => navigation.popTo('SignIn', { mode: 'createAccount' })}
      />
    </Screen>
  );
}
