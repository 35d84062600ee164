import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import type { usePaymentMethodQuery } from '../../../data/queries/orders';
import { sizes, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionPlaceholder } from '../SectionPlaceholder';
import { useShowToast } from '../Toast';

interface Props {
  query: ReturnType<typeof usePaymentMethodQuery>;
  isDisabled: boolean;
}

/** The card on file. It is changed on the provider's own page, so its number never reaches us. */
export function PaymentMethodRow({ query, isDisabled }: Props) {
  const { colors } = useTheme();
  const showToast = useShowToast();
  const method = query.data;

  function openProviderPage(url: string) {
    Linking.openURL(url).catch(() => showToast('We couldn’t open the payment provider’s page.'));
  }

  function renderRow() {
    if (method) {
      const actionLabel = method.label ? 'Change' : 'Add';
      return (
        <ListRow
          icon="credit-card"
          label={method.label ?? 'No payment method yet'}
          description={method.label ? undefined : 'Add one to pay.'}
          trailing={
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} payment method`}
              variant="text"
              size="compact"
              isDisabled={isDisabled}
              onPress={() => openProviderPage(method.managementUrl)}
              style={styles.action}
            />
          }
        />
      );
    }
    return (
      <ListRow
        icon="credit-card"
        label="Payment method"
        trailing={
          <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
        }
      />
    );
  }

  const card = <RowGroup isOutlined>{renderRow()}</RowGroup>;
  return method ? (
    card
  ) : (
    <SectionPlaceholder query={query} subject="your payment method" isOutlined>
      {card}
    </SectionPlaceholder>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
  spinner: { height: sizes.touchTarget },
});
