import { Linking, StyleSheet } from 'react-native';

import type { usePaymentMethodQuery } from '../../../data/queries/orders';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionPlaceholder } from '../SectionPlaceholder';
import { RowGroupSkeleton } from '../Skeleton';
import { useShowToast } from '../Toast';

interface Props {
  query: ReturnType<typeof usePaymentMethodQuery>;
  isDisabled: boolean;
}

/** The card on file. It is changed on the provider's own page, so its number never reaches us. */
export function PaymentMethodRow({ query, isDisabled }: Props) {
  const showToast = useShowToast();
  const method = query.data;

  function openProviderPage(url: string) {
    Linking.openURL(url).catch(() => showToast('We couldn’t open the payment provider’s page.'));
  }

  if (!method) {
    return (
      <SectionPlaceholder query={query} subject="your card" isOutlined>
        <RowGroupSkeleton leading="icon" detailCount={0} isOutlined />
      </SectionPlaceholder>
    );
  }
  const actionLabel = method.label ? 'Change' : 'Add';
  return (
    <RowGroup isOutlined>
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
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
});
