import { type PanelState, useDevMutation } from './devApi';
import { Section } from './Section';

const GATEWAY_OPERATIONS = {
  chargeOutcome: 'Charges',
  refundOutcome: 'Refunds',
  payoutOutcome: 'Payouts',
};
const GATEWAY_OUTCOMES = {
  succeed: 'Succeed',
  decline: 'Decline',
  hang: 'Hang',
  succeed_then_hang: 'Succeed, then hang',
};
const BOOKING_OUTCOMES = { succeed: 'Succeed', fail: 'Fail' };

interface OutcomeSelectProps {
  label: string;
  outcomes: Record<string, string>;
  value: string;
  onChange(outcome: string): void;
}

function OutcomeSelect({ label, outcomes, value, onChange }: OutcomeSelectProps) {
  return (
    <label className="row">
      {label}
      <select
        className={value === 'succeed' ? undefined : 'faulty'}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(outcomes).map(([outcome, outcomeLabel]) => (
          <option key={outcome} value={outcome}>
            {outcomeLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function GatewaySection({ state }: { state: PanelState }) {
  const setOutcome = useDevMutation('PUT', '/gateway');
  return (
    <Section title="Payment gateway" icon="credit-card" error={setOutcome.error}>
      {Object.entries(GATEWAY_OPERATIONS).map(([field, label]) => (
        <OutcomeSelect
          key={field}
          label={label}
          outcomes={GATEWAY_OUTCOMES}
          value={state[field as keyof typeof GATEWAY_OPERATIONS]}
          onChange={outcome => setOutcome.mutate({ [field]: outcome })}
        />
      ))}
    </Section>
  );
}

export function CourierSection({ state }: { state: PanelState }) {
  const setOutcome = useDevMutation('PUT', '/courier');
  const sendEvent = useDevMutation('POST', '/courier/events');
  return (
    <Section title="Courier" icon="truck" error={setOutcome.error ?? sendEvent.error}>
      <OutcomeSelect
        label="Bookings"
        outcomes={BOOKING_OUTCOMES}
        value={state.bookingOutcome}
        onChange={bookingOutcome => setOutcome.mutate({ bookingOutcome })}
      />
      <div className="list">
        {state.parcels.length === 0 && <p>No parcels in transit.</p>}
        {state.parcels.map(({ id, referenceCode, title, isPickedUp }) => {
          const label = isPickedUp ? 'Deliver' : 'Pick up';
          const event = isPickedUp ? 'delivered' : 'picked_up';
          return (
            <div key={id} className="row">
              <span className="summary">
                <strong>{title}</strong>
                <small>Order {referenceCode}</small>
              </span>
              <button
                className="action"
                aria-label={`${label} ${title}`}
                disabled={sendEvent.isPending}
                onClick={() => sendEvent.mutate({ orderId: id, event })}
              >
                {label}
              </button>
            </div>
          );
        })}
      </div>
    </Section>
  );
}
