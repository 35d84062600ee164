import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useController, useForm } from 'react-hook-form';

import { useIsOnline } from '../../../data/api/connection';
import { useConfig } from '../../../data/queries/config';
import { useCreateReportMutation } from '../../../data/queries/reports';
import {
  createReportSchema,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportSubjectType,
  type ReportValues,
  type SafetySubject,
} from '../../../domain/reports';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { ErrorNotice } from '../ErrorNotice';
import { Field } from '../Field';
import { OfflineHint } from '../Offline';
import { Sheet } from '../Sheet';
import { SheetFooter } from '../SheetFooter';
import { Text } from '../Text';
import { FormTextField } from '../TextField';
import { useShowToast } from '../Toast';

const INTRODUCTIONS: Record<ReportSubjectType, string> = {
  listing: 'Our team will review this listing. The seller won’t be told who reported it.',
  conversation: 'Our team will read this conversation. She won’t be told that you reported it.',
};

interface Props {
  isOpen: boolean;
  onClose(): void;
  subject: SafetySubject;
  subjectType: ReportSubjectType;
}

interface ReasonFieldProps {
  control: Control<ReportValues>;
  subjectType: ReportSubjectType;
}

function ReasonField({ control, subjectType }: ReasonFieldProps) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Field label="What’s wrong?" error={fieldState.error?.message}>
      <ChipGroup>
        {REPORT_REASONS[subjectType].map(reason => (
          <Chip
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** The report form. Its values survive closing the sheet. */
export function ReportSheet({ isOpen, onClose, subject, subjectType }: Props) {
  const { maxReasonLength } = useConfig().limits;
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const mutation = useCreateReportMutation();
  const form = useForm<ReportValues>({
    resolver: zodResolver(createReportSchema(subjectType, maxReasonLength)),
    defaultValues: { details: '' },
  });

  function sendReport(values: ReportValues) {
    mutation.mutate(
      { ...subject, ...values },
      {
        onSuccess: () => {
          onClose();
          form.reset();
          showToast('Report sent. Thank you for telling us.');
        },
      },
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Report ${subjectType}`}
      isLocked={mutation.isPending}
    >
      <Text color="textMuted">{INTRODUCTIONS[subjectType]}</Text>
      <ReasonField control={form.control} subjectType={subjectType} />
      <FormTextField
        control={form.control}
        name="details"
        label="Details"
        placeholder="Anything that helps us understand"
        multiline
        characterLimit={maxReasonLength}
      />
      <SheetFooter submitCount={form.formState.submitCount}>
        <ErrorNotice error={mutation.error} />
        <OfflineHint />
        <Button
          label="Send report"
          isBusy={mutation.isPending}
          isDisabled={!isOnline}
          onPress={form.handleSubmit(sendReport)}
        />
      </SheetFooter>
    </Sheet>
  );
}
