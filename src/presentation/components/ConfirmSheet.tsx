import type { PropsWithChildren } from 'react';

import { useIsOnline } from '../../data/api/connection';
import { type Tone, useTheme } from '../theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import type { IconName } from './Icon';
import { OfflineHint } from './Offline';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';
import { StatusHero } from './StatusHero';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  icon: IconName;
  tone?: Tone;
  /** Names the amount or the item. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isBusy?: boolean;
  error?: unknown;
  /** Set it for an action that needs no server. */
  isAvailableOffline?: boolean;
}

/** Confirms an irreversible action. */
export function ConfirmSheet({
  isOpen,
  onClose,
  icon,
  tone = 'primary',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isBusy,
  error,
  isAvailableOffline = false,
  children,
}: Props) {
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden isLocked={isBusy}>
      <StatusHero
        icon={isLargeText ? undefined : icon}
        tone={tone}
        title={title}
        message={message}
        iconSize={68}
      />
      {children}
      <SheetFooter>
        <ErrorNotice error={error} />
        {!isAvailableOffline && <OfflineHint />}
        <Button
          label={confirmLabel}
          variant={tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isBusy}
          isDisabled={!isOnline && !isAvailableOffline}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" isDisabled={isBusy} onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}
