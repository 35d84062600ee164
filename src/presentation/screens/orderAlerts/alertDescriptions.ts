import type { AlertCommand, OrderAlert } from '../../../data/queries/orderAlerts';
import { formatMoney } from '../../../domain/money';
import type { IconName } from '../../components/Icon';

interface AlertDescription {
  icon: IconName;
  title: string;
  message: string;
}

export function describeAlert(alert: OrderAlert): AlertDescription {
  const total = formatMoney(alert.totalMinor, alert.currency);
  const net = formatMoney(alert.netMinor, alert.currency);
  switch (alert.type) {
    case 'booking_failed':
      return {
        icon: 'calendar-x',
        title: 'Pickup not booked',
        message: 'The courier hasn’t taken the booking. Both members see “Pickup being arranged”.',
      };
    case 'not_collected':
      return {
        icon: 'package-x',
        title: 'Not collected',
        message: 'The pickup window ended over 3 days ago, and the courier has reported nothing.',
      };
    case 'not_delivered':
      return {
        icon: 'truck',
        title: 'Not delivered',
        message: 'It was picked up over 14 days ago. Ask the courier where the parcel is.',
      };
    case 'charge_unconfirmed':
      return {
        icon: 'clock-alert',
        title: 'Payment not confirmed',
        message: `The order is cancelled, but we don’t know if ${alert.buyerName} was charged ${total}.`,
      };
    case 'refund_failed':
      return {
        icon: 'circle-alert',
        title: 'Refund refused',
        message: `${alert.buyerName} is still owed ${total}.`,
      };
    case 'refund_unconfirmed':
      return {
        icon: 'clock-alert',
        title: 'Refund not confirmed',
        message: `We don’t know if ${alert.buyerName} has received her ${total}.`,
      };
    case 'payout_failed':
      return {
        icon: 'landmark',
        title: 'Payout refused',
        message: `${alert.shopName} is still owed ${net}. She may need to change her payout account.`,
      };
    case 'payout_unconfirmed':
      return {
        icon: 'clock-alert',
        title: 'Payout not confirmed',
        message: `We don’t know if ${alert.shopName} has received her ${net}.`,
      };
  }
}

interface CommandDescription extends AlertDescription {
  tone?: 'danger';
  confirmLabel: string;
  successMessage: string;
}

function describeRetry(alert: OrderAlert): Omit<CommandDescription, 'icon'> {
  switch (alert.type) {
    case 'booking_failed':
    case 'not_collected':
    case 'not_delivered':
      return {
        title: 'Book the pickup again?',
        message: `We’ll ask the courier to collect “${alert.title}”. Any earlier booking is withdrawn.`,
        confirmLabel: 'Book pickup',
        successMessage: 'Pickup booked',
      };
    case 'charge_unconfirmed':
      return {
        title: 'Check this payment again?',
        message: `This never charges ${alert.buyerName}. If she did pay, she is refunded automatically.`,
        confirmLabel: 'Check payment',
        successMessage: 'Payment checked',
      };
    case 'refund_failed':
    case 'refund_unconfirmed':
      return {
        title: `Retry the ${formatMoney(alert.totalMinor, alert.currency)} refund?`,
        message: `Retrying is safe: ${alert.buyerName} can only be refunded once.`,
        confirmLabel: 'Retry refund',
        successMessage: 'Refund sent',
      };
    case 'payout_failed':
    case 'payout_unconfirmed':
      return {
        title: `Retry the ${formatMoney(alert.netMinor, alert.currency)} payout?`,
        message: `Retrying is safe: ${alert.shopName} can only be paid once.`,
        confirmLabel: 'Retry payout',
        successMessage: 'Payout sent',
      };
  }
}

export function describeCommand(alert: OrderAlert, command: AlertCommand): CommandDescription {
  switch (command) {
    case 'retry':
      return { icon: 'refresh-cw', ...describeRetry(alert) };
    case 'mark_delivered':
      return {
        icon: 'package-check',
        title: 'Mark this order delivered?',
        message: `Do this only if you know that ${alert.buyerName} has “${alert.title}”. She then has 3 days to report a problem.`,
        confirmLabel: 'Yes, it was delivered',
        successMessage: 'Marked as delivered',
      };
    case 'cancel':
      return {
        icon: 'undo-2',
        tone: 'danger',
        title: `Cancel and refund ${formatMoney(alert.totalMinor, alert.currency)}?`,
        message:
          alert.state === 'picked_up'
            ? `${alert.buyerName} gets her money back. The listing is paused, because “${alert.title}” has left the seller.`
            : `${alert.buyerName} gets her money back, and “${alert.title}” returns to stock.`,
        confirmLabel: 'Cancel order and refund',
        successMessage: 'Order cancelled. The refund is on its way.',
      };
  }
}
