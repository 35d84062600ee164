import { ORDER_STATE_LABELS, type OrderState } from '../../../domain/orders';
import { StatusPill } from '../../components/StatusPill';
import type { Tone } from '../../theme';

const STATE_TONES: Record<OrderState, Tone> = {
  pending_payment: 'warning',
  paid: 'primary',
  accepted: 'primary',
  picked_up: 'primary',
  delivered: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
  disputed: 'warning',
};

export function OrderStatePill({ state }: { state: OrderState }) {
  return <StatusPill label={ORDER_STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}
