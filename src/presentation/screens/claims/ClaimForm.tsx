import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCreateClaimMutation } from '../../../data/queries/claims';
import { useConfig, useFormatMoney } from '../../../data/queries/config';
import { CLAIM_REASONS, type ClaimFormValues, createClaimSchema } from '../../../domain/claimForm';
import type { Claim } from '../../../domain/claims';
import { createIdempotencyKey } from '../../../domain/idempotency';
import type { Order } from '../../../domain/orders';
import { REASON_WORDING } from '../../components/claims/reasons';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailRow } from '../../components/DetailRow';
import { Field } from '../../components/Field';
import { ItemRow } from '../../components/ItemRow';
import { OptionCard } from '../../components/OptionCard';
import { FormPhotosField } from '../../components/photos/FormPhotosField';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { spacing, useTheme } from '../../theme';
import { DraftHeader } from './DraftHeader';
import { SubmitFooter } from './SubmitFooter';
import { useStatementForm } from './useStatementForm';

const EMPTY_CLAIM: ClaimFormValues = { reason: null, text: '', photos: [] };

interface Props {
  title: string;
  draftKey: string;
  order: Pick<Order, 'id' | 'referenceCode' | 'title' | 'thumbnailUrl' | 'totalMinor'>;
  onSent(claim: Claim): void;
}

export function ClaimForm({ title, draftKey, order, onSent }: Props) {
  const { limits } = useConfig();
  const formatMoney = useFormatMoney();
  const { isLargeText } = useTheme();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const { mutateAsync: sendStatement } = useCreateClaimMutation(order.id, idempotencyKey);
  const { form, submission, confirmation } = useStatementForm({
    draftKey,
    emptyValues: EMPTY_CLAIM,
    resolver: zodResolver(createClaimSchema(limits)),
    sendStatement,
    onSent,
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const wording = reason.field.value && REASON_WORDING[reason.field.value];
  // With large text it moves out of the footer, which would otherwise cover the form.
  const refundRow = <DetailRow label="Refund if approved" value={formatMoney(order.totalMinor)} />;

  return (
    <Screen
      header={
        <DraftHeader title={title} draftKey={draftKey} isSubmitting={submission.isSubmitting} />
      }
      submitCount={form.formState.submitCount}
      footer={
        <SubmitFooter label="Send report" {...submission}>
          {!isLargeText && refundRow}
        </SubmitFooter>
      }
    >
      <View style={styles.item}>
        <ItemRow
          photoUrl={order.thumbnailUrl}
          title={order.title}
          subtitle={`Order ${order.referenceCode}`}
        />
      </View>
      <Field error={reason.fieldState.error?.message}>
        <Text variant="heading" role="heading">
          What’s wrong?
        </Text>
        <Column role="radiogroup" aria-label="What’s wrong?" gap="sm">
          {CLAIM_REASONS.map(value => (
            <OptionCard
              key={value}
              label={REASON_WORDING[value].label}
              description={REASON_WORDING[value].description}
              icon={REASON_WORDING[value].icon}
              isSelected={reason.field.value === value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </Column>
      </Field>
      <FormTextField
        control={form.control}
        name="text"
        label="Tell us what happened"
        placeholder={wording?.textPlaceholder ?? 'What is wrong with the item?'}
        hint={`At least ${limits.minClaimTextLength} characters. The seller sees your report too.`}
        multiline
        characterLimit={limits.maxClaimTextLength}
      />
      <FormPhotosField
        control={form.control}
        name="photos"
        label="Photos"
        subject="the problem"
        hint={wording?.photoHint ?? 'Show the problem up close, and the whole item.'}
        maxCount={limits.maxClaimPhotoCount}
      />
      {isLargeText && refundRow}
      <ConfirmSheet
        {...confirmation}
        icon="shield-check"
        title="Send your report?"
        message={`You can report “${order.title}” once. If we approve it, you get ${formatMoney(order.totalMinor)} back.`}
        confirmLabel="Yes, send it"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}

// Reduces the row's own padding.
const styles = StyleSheet.create({ item: { marginVertical: -spacing.sm } });
