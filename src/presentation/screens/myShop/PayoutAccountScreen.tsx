import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOnline } from '../../../data/api/connection';
import { useConfig } from '../../../data/queries/config';
import { useEarningsQuery, usePayoutAccountMutation } from '../../../data/queries/earnings';
import { useMe } from '../../../data/queries/me';
import { createPayoutAccountSchema, type PayoutAccountValues } from '../../../domain/payoutAccount';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import {
  FieldPlaceholder,
  NoticePlaceholder,
  ParagraphPlaceholder,
} from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { RowGroupPlaceholder, Skeleton, SkeletonLine } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useShowToast } from '../../components/Toast';
import { showFieldErrors } from '../../hooks/formErrors';
import { spacing } from '../../theme';

// An IBAN or a BIC has letters, so these fields cannot use the number pad.
const IDENTIFIER_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

const TITLE = 'Payout account';

/** `lastFour` is null until the seller has saved an account. */
function PayoutAccountForm({ lastFour }: { lastFour: string | null }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { mutateAsync: savePayoutAccount } = usePayoutAccountMutation();
  const [formError, setFormError] = useState<unknown>(null);
  const form = useForm({
    defaultValues: { holderName: useMe().displayName ?? '', accountNumber: '', bankCode: '' },
    resolver: zodResolver(createPayoutAccountSchema(useConfig().limits)),
  });
  const { isDirty, isSubmitting, submitCount } = form.formState;

  async function saveAccount(values: PayoutAccountValues) {
    setFormError(null);
    try {
      await savePayoutAccount(values);
      showToast('Payout account saved.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setFormError(showFieldErrors(form, error) ? null : error);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={formError} />
      <OfflineHint />
      <Button
        label={lastFour ? 'Replace account' : 'Save account'}
        isBusy={isSubmitting}
        isDisabled={!isOnline}
        onPress={form.handleSubmit(saveAccount)}
      />
    </>
  );
  return (
    <Screen header={<Header title={TITLE} />} footer={footer} submitCount={submitCount}>
      <Text color="textMuted">
        We send your earnings to this bank account one day after each order is complete.
      </Text>
      {lastFour && (
        <RowGroup isOutlined>
          <ListRow icon="landmark" label="Saved account" value={`•••• ${lastFour}`} />
        </RowGroup>
      )}
      {lastFour && (
        <Text variant="heading" role="heading">
          Use a different account
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="holderName"
        label="Name on the account"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label="Account number or IBAN"
        {...IDENTIFIER_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('bankCode')}
      />
      <FormTextField
        control={form.control}
        name="bankCode"
        label="Bank code"
        hint="Routing number, sort code or BIC, if your bank uses one."
        {...IDENTIFIER_INPUT}
        enterKeyHint="done"
      />
      <Notice
        tone="primary"
        icon="lock"
        message="Your details go to our payment provider. Sorella keeps only the last four digits."
      />
      <DiscardGuard
        isEnabled={isDirty && !isSubmitting}
        title="Discard these details?"
        message="For your safety, bank details aren’t kept as a draft."
      />
    </Screen>
  );
}

function PayoutAccountSkeleton() {
  return (
    <Skeleton gap={spacing.lg}>
      <ParagraphPlaceholder lineCount={2} />
      <RowGroupPlaceholder leading="icon" detailCount={0} isOutlined />
      <SkeletonLine variant="heading" width="55%" />
      <FieldPlaceholder />
      <FieldPlaceholder />
      <FieldPlaceholder />
      <SkeletonLine variant="small" width="85%" />
      <NoticePlaceholder />
    </Skeleton>
  );
}

export function PayoutAccountScreen() {
  return (
    <QueryScreen
      query={useEarningsQuery()}
      title={TITLE}
      background="plain"
      skeleton={<PayoutAccountSkeleton />}
    >
      {earnings => <PayoutAccountForm lastFour={earnings.payoutAccountLastFour} />}
    </QueryScreen>
  );
}
