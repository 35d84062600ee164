import { listTimelineSteps } from './timelineSteps';

function describeSteps(states, refund = null) {
  const timeline = states.map(state => ({ state, at: '2027-01-10T12:00:00Z' }));
  return listTimelineSteps({ state: states.at(-1), timeline, refund }).map(
    ({ label, status }) => `${label}: ${status}`,
  );
}

it('lists the remaining steps after the current one', () => {
  expect(describeSteps(['pending_payment', 'paid', 'accepted', 'picked_up'])).toEqual([
    'Paid: done',
    'Accepted: done',
    'Picked up: current',
    'Delivered: upcoming',
    'Completed: upcoming',
  ]);
});

it('shows no payment or refund for an order that expired unpaid', () => {
  expect(describeSteps(['pending_payment', 'cancelled'])).toEqual([
    'Ordered: done',
    'Cancelled: stopped',
  ]);
});

it('follows a cancellation with the progress of its refund', () => {
  expect(describeSteps(['pending_payment', 'paid', 'cancelled'], { sentAt: null })).toEqual([
    'Paid: done',
    'Cancelled: stopped',
    'Refund in progress: current',
  ]);
});

it('ends a disputed order at the decision', () => {
  expect(describeSteps(['paid', 'accepted', 'picked_up', 'disputed']).slice(-2)).toEqual([
    'Problem reported: current',
    'Our decision: upcoming',
  ]);
});
