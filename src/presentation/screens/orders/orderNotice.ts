import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatDeadline, type Order } from '../../../domain/orders';
import type { Schemas } from '../../../types/api';
import type { IconName } from '../../components/Icon';
import type { NoticeProps } from '../../components/Notice';
import { getPaymentNotice } from '../../components/payment/paymentNotice';
import type { Tone } from '../../theme';
import { getCancellationCause } from './orderLabels';

function createNotice(tone: Tone, icon: IconName, title: string, message: string): NoticeProps {
  return { tone, icon, title, message };
}

function describeBuyerRefund({ refund, isPaymentUnconfirmed, currency }: Order): string {
  if (!refund) {
    return isPaymentUnconfirmed
      ? 'We’re still checking your payment. If you were charged, you’ll be refunded in full.'
      : 'You haven’t been charged.';
  }
  const amount = formatMoney(refund.amountMinor, currency);
  return refund.status === 'sent'
    ? `We’ve refunded ${amount}. Banks can take up to 10 working days to show it.`
    : `Your ${amount} refund is in progress. You don’t need to do anything.`;
}

function getBuyerNotice(order: Order, now: Date): NoticeProps {
  switch (order.state) {
    case 'pending_payment':
      if (!order.allowedActions.includes('pay')) {
        return createNotice('neutral', 'clock', 'Not paid in time', describeBuyerRefund(order));
      }
      return (
        getPaymentNotice(order, null, now) ??
        createNotice(
          'warning',
          'clock',
          `Pay by ${formatDeadline(order.payBy!)}`,
          'The item isn’t yours until you pay. After that time this order is cancelled.',
        )
      );
    case 'paid':
      return createNotice(
        'success',
        'circle-check',
        'Payment received',
        `${order.shopName} has until ${formatDeadline(order.acceptBy!)} to accept. If she doesn’t, you’re refunded in full.`,
      );
    case 'accepted':
      return order.pickupWindow
        ? createNotice(
            'primary',
            'package',
            'Pickup booked',
            `${order.shopName} is packing your item for the courier.`,
          )
        : createNotice(
            'warning',
            'clock',
            'Pickup being arranged',
            'We’re booking a courier. The tracking number will appear here.',
          );
    case 'picked_up':
      return createNotice(
        'primary',
        'truck',
        'On its way to you',
        'Once it arrives, you have 3 days to check it and report any problem.',
      );
    case 'delivered':
      return createNotice(
        'success',
        'shield-check',
        `Protected until ${formatDeadline(order.protectionEndsAt!)}`,
        'Check your item first. If something is wrong, report it by then for a full refund.',
      );
    case 'disputed':
      return createNotice(
        'primary',
        'shield-ellipsis',
        'We’re reviewing your claim',
        'Your money stays on hold until we decide. We’ll email you the result.',
      );
    case 'completed':
      return order.claimId
        ? createNotice(
            'neutral',
            'shield-off',
            'Claim not approved',
            'This order is complete. Open your claim to read why.',
          )
        : createNotice(
            'success',
            'circle-check',
            'Order complete',
            `Thank you for buying from ${order.shopName}.`,
          );
    case 'refunded':
      return createNotice('success', 'shield-check', 'Claim approved', describeBuyerRefund(order));
    case 'cancelled':
      return createNotice(
        'neutral',
        'circle-x',
        getCancellationCause(order),
        describeBuyerRefund(order),
      );
  }
}

function getPayoutNotice(payout: Schemas['OrderPayout'], amount: string, now: Date): NoticeProps {
  if (payout.sentAt) {
    const message = `We sent it to the payout account on ${formatDate(payout.sentAt)}.`;
    return createNotice('success', 'banknote', `${amount} paid out`, message);
  }
  if (payout.status === 'failed') {
    const message = `We couldn’t send ${amount}. We’ll try again when the payout account is changed.`;
    return createNotice('danger', 'circle-alert', 'Payout failed', message);
  }
  const message =
    new Date(payout.dueAt) > now
      ? `The payout of ${amount} is due ${formatDeadline(payout.dueAt)}.`
      : `The payout of ${amount} is waiting to be sent.`;
  return createNotice('success', 'calendar-check', 'Payout scheduled', message);
}

function getAcceptanceNotice({ allowedActions, acceptBy, buyerName }: Order): NoticeProps {
  return allowedActions.includes('accept')
    ? createNotice(
        'warning',
        'clock',
        `Accept by ${formatDeadline(acceptBy!)}`,
        `${buyerName} has paid. Accept to book the courier, or the order is cancelled and she is refunded.`,
      )
    : createNotice(
        'warning',
        'clock-alert',
        'This order can’t be accepted',
        `Accepting needs a verified seller and closes ${formatDeadline(acceptBy!)}. Decline to refund ${buyerName} now.`,
      );
}

/** Reads correctly for both the seller and the staff who manage her shop. */
function getSellerNotice(order: Order, now: Date): NoticeProps {
  const { buyerName } = order;
  const net = formatMoney(order.netMinor, order.currency);
  switch (order.state) {
    // The server shows an order to the seller only after it has been paid.
    case 'pending_payment':
    case 'paid':
      return getAcceptanceNotice(order);
    case 'accepted':
      return order.pickupWindow
        ? createNotice(
            'primary',
            'package',
            'Get it ready for pickup',
            'Pack the item and write the tracking number on the parcel. The courier has both addresses.',
          )
        : createNotice(
            'warning',
            'clock',
            'Pickup being arranged',
            'We’re booking a courier. The pickup window and tracking number will appear here.',
          );
    case 'picked_up':
      return createNotice(
        'primary',
        'truck',
        `On its way to ${buyerName}`,
        'The sale completes when she confirms it, or 3 days after delivery.',
      );
    case 'delivered':
      return createNotice(
        'success',
        'package-check',
        `Delivered to ${buyerName}`,
        `Unless she reports a problem, the sale completes by ${formatDeadline(order.protectionEndsAt!)}, and ${net} is paid out a day later.`,
      );
    case 'disputed':
      return createNotice(
        'warning',
        'shield-alert',
        `${buyerName} reported a problem`,
        order.role === 'seller' && !order.hasSellerReplied
          ? `Your ${net} payout is on hold while we review it. Open the claim to tell us your side.`
          : `The ${net} payout is on hold while we review it.`,
      );
    case 'completed':
      return getPayoutNotice(order.payout!, net, now);
    case 'refunded':
      return createNotice(
        'neutral',
        'undo-2',
        `${buyerName} was refunded`,
        'Her claim was approved, so this order has no payout.',
      );
    case 'cancelled':
      return createNotice(
        'neutral',
        'circle-x',
        getCancellationCause(order),
        `${buyerName} is refunded in full, and there is no fee.`,
      );
  }
}

/** Says where the order stands for its viewer, and what happens next. */
export function getOrderNotice(order: Order, now: Date): NoticeProps {
  return order.role === 'buyer' ? getBuyerNotice(order, now) : getSellerNotice(order, now);
}
