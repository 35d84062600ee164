import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOrdersQuery } from '../../../data/queries/orders';
import { listPageItems } from '../../../data/queries/pagination';
import {
  countOrdersNeedingAction,
  type OrderSummary,
  suggestOrderSide,
} from '../../../domain/orders';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { ScreenFrame } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { OrderList } from './OrderList';

function formatSideLabel(label: string, orders: OrderSummary[]): string {
  const orderCount = countOrdersNeedingAction(orders);
  return orderCount > 0 ? `${label} · ${orderCount}` : label;
}

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>) {
  const isFocused = useIsFocused();
  const runIfVerified = useVerificationGate();
  const purchasesQuery = useOrdersQuery({ side: 'buying' }, { isFocused });
  const salesQuery = useOrdersQuery({ side: 'selling' }, { isFocused });
  const purchases = listPageItems(purchasesQuery.data);
  const sales = listPageItems(salesQuery.data);
  const side = route.params?.side ?? suggestOrderSide(purchases, sales);

  // Pressing the tab clears `side`. It is pinned once both lists are fresh, so that dealing with
  // the last order on one side does not switch to the other.
  const shouldPinSide =
    isFocused && !route.params?.side && !purchasesQuery.isFetching && !salesQuery.isFetching;
  useEffect(() => {
    if (shouldPinSide) {
      navigation.setParams({ side });
    }
  }, [navigation, shouldPinSide, side]);

  return (
    <ScreenFrame header={<LargeHeader title="Orders" />} background="grouped">
      <View style={styles.sides}>
        <SegmentedControl
          options={{
            buying: formatSideLabel('Buying', purchases),
            selling: formatSideLabel('Selling', sales),
          }}
          value={side}
          onChange={nextSide => navigation.setParams({ side: nextSide })}
        />
      </View>
      {side === 'buying' ? (
        <OrderList
          key="buying"
          query={purchasesQuery}
          emptyState={
            <EmptyState
              icon="shopping-bag"
              title="No purchases yet"
              message="When you buy something, you can follow it to your door here."
              action={{ label: 'Start browsing', onPress: () => navigation.navigate('Home') }}
            />
          }
        />
      ) : (
        <OrderList
          key="selling"
          query={salesQuery}
          emptyState={
            <EmptyState
              icon="tag"
              title="No sales yet"
              message="When an item sells, accept the order here and a courier collects it from you."
              action={{
                label: 'Sell an item',
                onPress: () => runIfVerified(() => navigation.navigate('ListingForm')),
              }}
            />
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
