import type { PropsWithChildren } from 'react';

import { useIsOnline } from '../../../data/api/connection';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineHint } from '../../components/Offline';

interface Props extends PropsWithChildren {
  label: string;
  onSubmit(): void;
  isSubmitting: boolean;
  error: unknown;
}

export function SubmitFooter({ label, onSubmit, isSubmitting, error, children }: Props) {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorNotice title="Not sent. Your draft is saved." error={error} />
      {children}
      <OfflineHint align={children ? 'left' : 'center'} />
      <Button label={label} isBusy={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
    </>
  );
}
