import type { Schemas } from '../types/api';
import { formatDay, formatDayAndTime, formatTime } from './dates';
import { CONDITION_LABELS, formatSize } from './listings';
import { preventLineBreaks } from './text';

export type Order = Schemas['OrderResponse'];
export type OrderSummary = Schemas['OrderSummary'];
export type OrderState = Schemas['OrderState'];
export type OrderSide = 'buying' | 'selling';

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  accepted: 'Accepted',
  picked_up: 'Picked up',
  delivered: 'Delivered',
  completed: 'Completed',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
  disputed: 'Problem reported',
};

/** Formats an ISO 8601 interval as in "Thu, 10:00–12:00" or "Thu, 10 AM–12 PM". */
export function formatPickupWindow(interval: string): string {
  const [startsAt, endsAt] = interval.split('/');
  const hours = `${formatTime(startsAt)}–${formatTime(endsAt)}`.replace(/:00(?=\s)/g, '');
  return `${formatDay(startsAt)}, ${preventLineBreaks(hours)}`;
}

/** Formats a time for the middle of a sentence, as in "tomorrow, 14:05". */
export function formatDeadline(isoTime: string): string {
  return formatDayAndTime(isoTime).replace(/^(Yesterday|Today|Tomorrow)/, day => day.toLowerCase());
}

/** Formats as in "Pre-loved · Size S". */
export function formatConditionAndSize({ condition, size }: Pick<Order, 'condition' | 'size'>) {
  return size
    ? `${CONDITION_LABELS[condition]} · ${formatSize(size)}`
    : CONDITION_LABELS[condition];
}

export function countOrdersNeedingAction(orders: OrderSummary[]): number {
  return orders.filter(order => order.section === 'needs_you').length;
}

function getLastUpdateTime(orders: OrderSummary[]): number {
  return Math.max(0, ...orders.map(order => Date.parse(order.updatedAt)));
}

/** Returns the side that needs the member, sales first, or else the one that changed last. */
export function suggestOrderSide(purchases: OrderSummary[], sales: OrderSummary[]): OrderSide {
  if (countOrdersNeedingAction(sales) > 0) {
    return 'selling';
  }
  if (countOrdersNeedingAction(purchases) > 0) {
    return 'buying';
  }
  return getLastUpdateTime(sales) > getLastUpdateTime(purchases) ? 'selling' : 'buying';
}
