import { useState } from 'react';

import { useIsOnline } from '../../data/api/connection';
import { useConfig } from '../../data/queries/config';
import { createTextSchema } from '../../domain/textSchema';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { ErrorNotice } from './ErrorNotice';
import { OfflineHint } from './Offline';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Says who will read the reason. */
  message: string;
  /** Each preset's chip label, and the text that it fills in. */
  presets: Record<string, string>;
  confirmLabel: string;
  onConfirm(reason: string): void;
  isBusy?: boolean;
  error?: unknown;
}

interface FormProps extends Props {
  initialReason: string;
  onReasonChange(reason: string): void;
}

function ReasonForm({
  message,
  presets,
  confirmLabel,
  onConfirm,
  isBusy,
  error,
  initialReason,
  onReasonChange,
}: FormProps) {
  const maxLength = useConfig().limits.maxReasonLength;
  const isOnline = useIsOnline();
  const [reason, setReason] = useState(initialReason);
  const [fieldError, setFieldError] = useState<string>();
  const [submitCount, setSubmitCount] = useState(0);

  function changeReason(text: string) {
    setReason(text);
    setFieldError(undefined);
    onReasonChange(text);
  }

  function submitReason() {
    setSubmitCount(submitCount + 1);
    const requiredMessage = 'Choose a reason or write one.';
    const result = createTextSchema({ maxLength, requiredMessage, isMultiline: true }).safeParse(
      reason,
    );
    if (result.success) {
      onConfirm(result.data);
    } else {
      setFieldError(result.error.issues[0].message);
    }
  }

  return (
    <>
      <Text color="textMuted">{message}</Text>
      <ChipGroup>
        {Object.entries(presets).map(([label, text]) => (
          <Chip
            key={label}
            label={label}
            isSelected={reason === text}
            onPress={() => changeReason(text)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Reason"
        placeholder="Choose one above, or write your own"
        multiline
        value={reason}
        onChangeText={changeReason}
        characterLimit={maxLength}
        error={fieldError}
      />
      <SheetFooter submitCount={submitCount}>
        <ErrorNotice error={error} />
        <OfflineHint />
        <Button
          label={confirmLabel}
          variant="danger"
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={submitReason}
        />
      </SheetFooter>
    </>
  );
}

/** Asks for the reason of a rejection or removal. The text survives closing the sheet. */
export function ReasonSheet(props: Props) {
  const [lastReason, setLastReason] = useState('');
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={props.title}
      isLocked={props.isBusy}
    >
      <ReasonForm {...props} initialReason={lastReason} onReasonChange={setLastReason} />
    </Sheet>
  );
}
