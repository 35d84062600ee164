import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../../data/api/connection';
import { useOrderCommandMutation } from '../../../data/queries/orders';
import type { Order } from '../../../domain/orders';
import { Button } from '../../components/Button';
import { OfflineHint } from '../../components/Offline';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { SaleButtons } from './SaleButtons';
import type { RequestCommand } from './useCommandSheet';

interface Props {
  order: Order;
  onRequest: RequestCommand;
}

function PayButton({ order }: Pick<Props, 'order'>) {
  const isOnline = useIsOnline();
  const payment = useOrderCommandMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <OfflineHint />
      <Button
        label={order.isPaymentUnconfirmed || order.paymentDeclineReason ? 'Retry payment' : 'Pay'}
        isDisabled={!isOnline}
        onPress={() => {
          payment.reset();
          setIsSheetOpen(true);
        }}
      />
      <PaymentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        totalMinor={order.totalMinor}
        order={order}
        isBusy={payment.isPending}
        error={payment.error}
        onPay={() => payment.mutateAsync({ orderId: order.id, command: 'pay' })}
      />
    </>
  );
}

function ReceiptButtons({ order, onRequest }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canConfirm = order.allowedActions.includes('confirm');
  return (
    <>
      {canConfirm && (
        <>
          <OfflineHint />
          <Button
            label="Confirm received"
            isDisabled={!isOnline}
            onPress={() => onRequest(order, 'confirm')}
          />
        </>
      )}
      {/* The claim form opens offline too, where it keeps a draft. */}
      <Button
        label="Report a problem"
        variant={canConfirm ? 'text' : 'secondary'}
        onPress={() => navigation.navigate('ClaimForm', { orderId: order.id })}
      />
    </>
  );
}

/** The buttons for the order's `allowedActions`. */
export function OrderActions({ order, onRequest }: Props) {
  const navigation = useNavigation();
  const { allowedActions, claimId } = order;
  return (
    <>
      {allowedActions.includes('pay') && <PayButton order={order} />}
      {allowedActions.includes('decline') && <SaleButtons order={order} onRequest={onRequest} />}
      {allowedActions.includes('open_claim') && (
        <ReceiptButtons order={order} onRequest={onRequest} />
      )}
      {allowedActions.includes('view_claim') && claimId && (
        <Button
          label="View claim"
          variant={order.section === 'needs_you' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('ClaimDetail', { claimId })}
        />
      )}
    </>
  );
}
