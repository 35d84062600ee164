import { useIsFocused } from '@react-navigation/native';

import { useOrderQuery } from '../../../data/queries/orders';
import type { Order, OrderState } from '../../../domain/orders';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ManagingBar } from '../../components/ManagingBar';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Timeline } from '../../components/Timeline';
import type { ScreenProps } from '../../navigation/routes';
import { OrderActions } from './OrderActions';
import {
  AmountsSection,
  DetailsSection,
  ItemSection,
  StatusSection,
  TrackingSection,
} from './OrderSections';
import { OrderSkeleton } from './OrderSkeleton';
import { PayoutAccountPrompt } from './PayoutAccountPrompt';
import { listTimelineSteps } from './timelineSteps';
import { useCommandSheet } from './useCommandSheet';

// In these states the booking matters more than the timeline.
const AWAITING_COURIER_STATES: OrderState[] = ['accepted', 'picked_up'];

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { orderId } = route.params;
  const query = useOrderQuery(orderId, { isPolling: useIsFocused() });
  const { requestCommand, commandSheet } = useCommandSheet();

  function renderHeader({ referenceCode, role, shopName }: Order) {
    const title = `Order ${referenceCode}`;
    return role === 'manager' ? (
      <>
        <Header title={title} />
        <ManagingBar shopName={shopName} />
      </>
    ) : (
      <Header
        title={title}
        trailing={
          <IconButton
            icon="message-circle"
            label={role === 'buyer' ? 'Message seller' : 'Message buyer'}
            onPress={() => navigation.navigate('Thread', { orderId })}
          />
        }
      />
    );
  }

  return (
    <QueryScreen query={query} title="Order" skeleton={<OrderSkeleton />}>
      {order => (
        <Screen
          header={renderHeader(order)}
          background="grouped"
          onRefresh={query.refetch}
          footer={
            order.allowedActions.length > 0 && (
              <OrderActions order={order} onRequest={requestCommand} />
            )
          }
        >
          <StatusSection order={order} />
          {order.role === 'seller' && order.payout && order.payout.status !== 'sent' && (
            <PayoutAccountPrompt hasFailed={order.payout.status === 'failed'} />
          )}
          <ItemSection order={order} />
          {AWAITING_COURIER_STATES.includes(order.state) && <TrackingSection order={order} />}
          <Card>
            <Timeline steps={listTimelineSteps(order)} />
          </Card>
          {!AWAITING_COURIER_STATES.includes(order.state) && <TrackingSection order={order} />}
          <AmountsSection order={order} />
          <DetailsSection order={order} />
          {commandSheet}
        </Screen>
      )}
    </QueryScreen>
  );
}
