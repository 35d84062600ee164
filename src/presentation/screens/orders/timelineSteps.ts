import { formatDayAndTime } from '../../../domain/dates';
import { type Order, ORDER_STATE_LABELS, type OrderState } from '../../../domain/orders';
import type { TimelineStep } from '../../components/Timeline';

const USUAL_STATES: OrderState[] = [
  'pending_payment',
  'paid',
  'accepted',
  'picked_up',
  'delivered',
  'completed',
];
const LAST_STEP_STATUSES: Partial<Record<OrderState, TimelineStep['status']>> = {
  completed: 'done',
  refunded: 'done',
  cancelled: 'stopped',
};

function listUpcomingLabels(state: OrderState): string[] {
  if (state === 'disputed') {
    return ['Our decision'];
  }
  const index = USUAL_STATES.indexOf(state);
  return index < 0 ? [] : USUAL_STATES.slice(index + 1).map(next => ORDER_STATE_LABELS[next]);
}

function listRefundSteps({ state, refund }: Pick<Order, 'state' | 'refund'>): TimelineStep[] {
  if (state !== 'cancelled' || !refund) {
    return [];
  }
  return refund.sentAt
    ? [{ label: 'Refund sent', time: formatDayAndTime(refund.sentAt), status: 'done' }]
    : [{ label: 'Refund in progress', status: 'current' }];
}

/** Lists what has happened to an order, then what is still to come. */
export function listTimelineSteps(
  order: Pick<Order, 'state' | 'timeline' | 'refund'>,
): TimelineStep[] {
  const wasPaid = order.timeline.some(entry => entry.state === 'paid');
  const pastSteps = order.timeline
    .filter(entry => !wasPaid || entry.state !== 'pending_payment')
    .map(({ state, at }): TimelineStep => ({
      label: state === 'pending_payment' ? 'Ordered' : ORDER_STATE_LABELS[state],
      time: formatDayAndTime(at),
      status: state === order.state ? (LAST_STEP_STATUSES[state] ?? 'current') : 'done',
    }));
  const upcomingSteps = listUpcomingLabels(order.state).map((label): TimelineStep => ({
    label,
    status: 'upcoming',
  }));
  return [...pastSteps, ...listRefundSteps(order), ...upcomingSteps];
}
