import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMBER } from '../../../testing/fixtures';
import { advanceTime, renderApp } from '../../../testing/renderApp';

const REVIEW_ROUTE = 'GET /staff/claims/claim-1';
const TIME = '2027-01-08T18:20:00Z';
const ATTEMPT = { id: 'attempt-1', reason: null, staffName: 'Ines', createdAt: TIME };
const OPEN_REVIEW = {
  id: 'claim-1',
  reason: 'damaged',
  text: 'The side seam is torn open.',
  photoUrls: ['http://api.test/media/evidence'],
  status: 'open',
  reply: null,
  decidedAt: null,
  order: { referenceCode: '4F7K-2M', title: 'Sundress', quantity: 1, totalMinor: 5500 },
  listing: { description: '', condition: 'preloved', size: null, photoUrls: [] },
  orderTimeline: [],
  allowedActions: ['refund', 'reject'],
  refundStatus: 'none',
  refundAttempts: [],
};
const PENDING_REVIEW = {
  ...OPEN_REVIEW,
  allowedActions: [],
  refundBlocker: 'refund_in_progress',
  rejectBlocker: 'refund_in_progress',
  refundStatus: 'in_progress',
  refundAttempts: [{ ...ATTEMPT, status: 'pending' }],
};
const REFUNDED_REVIEW = {
  ...OPEN_REVIEW,
  status: 'refunded',
  decidedAt: TIME,
  decidedBy: 'staff-2',
  decidedByName: 'Ines',
  allowedActions: [],
  refundStatus: 'succeeded',
};

function renderReview(routes) {
  const user = { ...MEMBER, role: 'staff' };
  return renderApp({ screen: 'ClaimReview', params: { claimId: 'claim-1' }, user, routes });
}

it('disables both decisions while a refund is in progress', async () => {
  await renderReview({ [REVIEW_ROUTE]: PENDING_REVIEW });

  expect(screen.getByText('Refund in progress')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Refund · $55.00' })).toBeDisabled();
});

it('polls until a refund in progress ends', async () => {
  let review = PENDING_REVIEW;
  await renderReview({ [REVIEW_ROUTE]: () => review });

  review = REFUNDED_REVIEW;
  await advanceTime(2100);

  expect(screen.getByText('Refunded by Ines')).toBeOnTheScreen();
});

it('refetches a decided claim before its signed photo URLs expire', async () => {
  const { requests } = await renderReview({ [REVIEW_ROUTE]: REFUNDED_REVIEW });

  await advanceTime(7 * 60_000);

  expect(requests.filter(({ route }) => route === REVIEW_ROUTE)).toHaveLength(2);
});

it('stays on a claim that a colleague refunded first', async () => {
  let review = OPEN_REVIEW;
  await renderReview({
    [REVIEW_ROUTE]: () => review,
    'POST /claims/claim-1/decide': () => review,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Refund · $55.00' }));
  await advanceTime(500);

  review = { ...REFUNDED_REVIEW, nextClaimId: 'claim-2' };
  fireEvent.press(screen.getByRole('button', { name: 'Refund $55.00' }));
  await advanceTime(500);

  expect(screen.getByText('Refunded by Ines')).toBeOnTheScreen();
});

it('disables both decisions while offline', async () => {
  const { device } = await renderReview({ [REVIEW_ROUTE]: OPEN_REVIEW });

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Refund · $55.00' })).toBeDisabled();
});
