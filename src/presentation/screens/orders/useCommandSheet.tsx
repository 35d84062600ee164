import { type OrderCommand, useOrderCommandMutation } from '../../../data/queries/orders';
import { formatMoney } from '../../../domain/money';
import type { OrderSummary } from '../../../domain/orders';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useShowToast } from '../../components/Toast';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { formatOrderTitle, getNetLabel } from './orderLabels';

type ConfirmedCommand = Exclude<OrderCommand, 'pay'>;

export type RequestCommand = (order: OrderSummary, command: ConfirmedCommand) => void;

const SUCCESS_MESSAGES: Record<ConfirmedCommand, string> = {
  accept: 'Order accepted',
  decline: 'Order declined',
  confirm: 'Thanks for confirming',
};

function describeCommand(order: OrderSummary, command: ConfirmedCommand) {
  const item = `“${formatOrderTitle(order)}”`;
  const total = formatMoney(order.totalMinor, order.currency);
  const net = formatMoney(order.netMinor, order.currency);
  switch (command) {
    case 'accept':
      return {
        icon: 'truck',
        title: 'Accept this order?',
        message: `We’ll book a courier to collect ${item}. ${getNetLabel(order)} ${net} once the sale completes.`,
        confirmLabel: 'Accept and book pickup',
        cancelLabel: 'Not now',
      } as const;
    case 'decline':
      return {
        icon: 'package-x',
        tone: 'danger',
        title: 'Decline this order?',
        message: `${order.buyerName} gets her ${total} back, and ${item} returns to stock.`,
        confirmLabel: 'Decline and refund',
        cancelLabel: 'Keep order',
      } as const;
    case 'confirm':
      return {
        icon: 'package-check',
        title: 'Is everything as described?',
        message: `Confirming ends your buyer protection for ${item} and pays the seller. You can’t report a problem afterwards.`,
        confirmLabel: 'Yes, all is well',
        cancelLabel: 'Not yet',
      } as const;
  }
}

/** Returns the sheet that confirms and sends a command, and the function that opens it. */
export function useCommandSheet() {
  const showToast = useShowToast();
  const mutation = useOrderCommandMutation();
  const { subject, isOpen, open, close } = useSheetSubject<Parameters<RequestCommand>>();

  const requestCommand: RequestCommand = (order, command) => {
    mutation.reset();
    open([order, command]);
  };

  const sendCommand: RequestCommand = (order, command) => {
    mutation.mutate(
      { orderId: order.id, command },
      {
        onSuccess() {
          close();
          showToast(SUCCESS_MESSAGES[command]);
        },
      },
    );
  };

  const commandSheet = subject && (
    <ConfirmSheet
      {...describeCommand(...subject)}
      isOpen={isOpen}
      onClose={close}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => sendCommand(...subject)}
    />
  );
  return { requestCommand, commandSheet };
}
