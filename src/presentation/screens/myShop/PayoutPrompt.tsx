import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { useEarningsQuery } from '../../../data/queries/earnings';
import type { Schemas } from '../../../types/api';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';

/** True when money is waiting for a payout account, or was refused by the current one. */
export function needsPayoutAccount(earnings: Schemas['EarningsResponse'] | undefined): boolean {
  if (!earnings) {
    return false;
  }
  return (
    Boolean(earnings.failedPayout) || (earnings.pendingMinor > 0 && !earnings.payoutAccountLastFour)
  );
}

export function PayoutPrompt() {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const earnings = useEarningsQuery().data;

  function renderButton(label: string) {
    return (
      <Button
        label={label}
        size="compact"
        onPress={() => navigation.navigate('PayoutAccount')}
        style={styles.button}
      />
    );
  }

  if (earnings?.failedPayout) {
    const { amountMinor, reason } = earnings.failedPayout;
    return (
      <Notice
        tone="danger"
        icon="circle-alert"
        title={`We couldn’t send ${formatMoney(amountMinor)}`}
        message={`${reason} Your money is safe, and we try again when you update your account.`}
      >
        {renderButton('Update account')}
      </Notice>
    );
  }
  if (earnings && needsPayoutAccount(earnings)) {
    return (
      <Notice
        tone="warning"
        icon="landmark"
        title="Tell us where to pay you"
        message={`We need your bank account to send ${formatMoney(earnings.pendingMinor)}.`}
      >
        {renderButton('Add account')}
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: spacing.sm } });
