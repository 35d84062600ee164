import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatTimeLeft } from '../../../domain/dates';
import type { OrderSummary } from '../../../domain/orders';
import { RowGroup } from '../../components/Card';
import { ItemRow } from '../../components/ItemRow';
import { StatusPill } from '../../components/StatusPill';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { formatOrderTitle, getOrderSubtitle } from './orderLabels';
import { OrderStatePill } from './OrderStatePill';
import { SaleButtons } from './SaleButtons';
import type { RequestCommand } from './useCommandSheet';

function TimeLeftPill({ deadline }: { deadline: string }) {
  const label = formatTimeLeft(deadline, useCurrentTime());
  return <StatusPill label={label} tone="warning" icon="clock" />;
}

/** Returns the time by which the viewer must pay or accept, if she can. */
function getActionDeadline({ allowedActions, payBy, acceptBy }: OrderSummary): string | null {
  const canAct = allowedActions.includes('pay') || allowedActions.includes('accept');
  return canAct ? (payBy ?? acceptBy) : null;
}

export function OrderCard({
  order,
  onRequest,
}: {
  order: OrderSummary;
  onRequest: RequestCommand;
}) {
  const navigation = useNavigation();
  const deadline = getActionDeadline(order);
  return (
    <RowGroup>
      <View>
        <ItemRow
          photoUrl={order.thumbnailUrl}
          title={formatOrderTitle(order)}
          subtitle={getOrderSubtitle(order)}
          status={
            deadline ? <TimeLeftPill deadline={deadline} /> : <OrderStatePill state={order.state} />
          }
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
        {order.allowedActions.includes('decline') && (
          <View style={styles.buttons}>
            <SaleButtons order={order} onRequest={onRequest} size="compact" />
          </View>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { paddingBottom: spacing.lg } });
