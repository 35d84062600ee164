import { formatDay } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatDeadline, type Order, type OrderSummary } from '../../../domain/orders';
import type { Schemas } from '../../../types/api';

const PAYOUT_PHRASES = { scheduled: 'payout scheduled', sent: 'paid out', failed: 'payout failed' };

const CANCELLATION_CAUSES: Record<Schemas['CancellationReason'], string> = {
  payment_expired: 'Not paid in time',
  declined: 'Declined by the seller',
  acceptance_expired: 'Not accepted in time',
  delivery_failed: 'Couldn’t be delivered',
};

export function getCancellationCause(order: Pick<Order, 'cancellationReason' | 'role'>): string {
  if (order.cancellationReason === 'declined' && order.role !== 'buyer') {
    return 'Declined';
  }
  return order.cancellationReason ? CANCELLATION_CAUSES[order.cancellationReason] : 'Cancelled';
}

export function getNetLabel({ role }: OrderSummary): string {
  return role === 'manager' ? 'Seller receives' : 'You receive';
}

function getPurchaseSubtitle(order: OrderSummary): string {
  const total = formatMoney(order.totalMinor, order.currency);
  if (order.refund) {
    return `${total} ${order.refund.status === 'sent' ? 'refunded' : 'refund in progress'}`;
  }
  if (order.protectionEndsAt) {
    return `Check it by ${formatDeadline(order.protectionEndsAt)}`;
  }
  switch (order.state) {
    case 'pending_payment':
      return `${total} to pay`;
    case 'paid':
      return 'Waiting for the seller';
    case 'disputed':
      return 'Claim in review';
    case 'cancelled':
      return getCancellationCause(order);
    default:
      return `${order.shopName} · ${total}`;
  }
}

function getSaleSubtitle(order: OrderSummary): string {
  const net = formatMoney(order.netMinor, order.currency);
  if (order.payout) {
    return `${net} ${PAYOUT_PHRASES[order.payout.status]}`;
  }
  if (order.state === 'accepted' && order.pickupWindow) {
    return `Pickup: ${formatDay(order.pickupWindow.split('/')[0])}`;
  }
  switch (order.state) {
    case 'disputed':
      return order.role === 'seller' && !order.hasSellerReplied
        ? 'Tell us your side'
        : 'Payout on hold';
    case 'cancelled':
      return getCancellationCause(order);
    case 'refunded':
      return `Claim approved · ${formatDay(order.updatedAt)}`;
    default:
      return `${getNetLabel(order)} ${net}`;
  }
}

/** The most useful fact about an order, for its row in a list. */
export function getOrderSubtitle(order: OrderSummary): string {
  if (order.isPickupBeingArranged) {
    return 'Pickup being arranged';
  }
  return order.role === 'buyer' ? getPurchaseSubtitle(order) : getSaleSubtitle(order);
}

export function formatOrderTitle({ title, quantity }: OrderSummary): string {
  return quantity === 1 ? title : `${quantity} × ${title}`;
}
