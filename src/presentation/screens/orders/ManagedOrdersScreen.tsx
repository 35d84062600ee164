import { useIsFocused } from '@react-navigation/native';

import { useOrdersQuery } from '../../../data/queries/orders';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ManagingBar } from '../../components/ManagingBar';
import { ScreenFrame } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { OrderList } from './OrderList';

export function ManagedOrdersScreen({ navigation, route }: ScreenProps<'ManagedOrders'>) {
  const { shopId, shopName } = route.params;
  const query = useOrdersQuery({ shopId }, { isFocused: useIsFocused() });
  return (
    <ScreenFrame header={<Header title="Orders" />} background="grouped">
      <ManagingBar shopName={shopName} />
      <OrderList
        query={query}
        emptyState={
          <EmptyState
            icon="package"
            title="No sales yet"
            message={`Paid orders for ${shopName} appear here for you to accept or decline.`}
            action={{ label: 'Back to the shop', onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
