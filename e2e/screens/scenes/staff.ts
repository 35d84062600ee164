import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../../src/domain/dates';
import { findApplicant, findManagedShop, findQueuedClaim, findReport } from '../lookups';
import { overrideFields, returnEmptyPage, transformResponse } from '../responses';
import { addResponses, addSteps, type Scene, type Scenes } from '../scene';
import { fillField, pressButton, pressControl, scrollToEnd } from '../steps';

function createStaffScene(screen: Scene['screen'], params?): Scene {
  return { member: 'Maya', screen, params };
}

const createReviewScene = title => createStaffScene('ClaimReview', findQueuedClaim(title));

const claimQueue = createStaffScene('ClaimQueue');
const review = createReviewScene('Heather-glaze mug');
const unansweredReview = createReviewScene('Rust floral sundress');
const unconfirmedReview = createReviewScene('Green painted teapot');
const applicants = createStaffScene('VerificationQueue');
const applicant = createStaffScene('VerificationReview', findApplicant('Leila Farouk'));
const alerts = createStaffScene('OrderAlerts');
const shops = createStaffScene('ManagedShops');
const reports = createStaffScene('ReportQueue');
const listingReport = createStaffScene('ReportReview', findReport('other'));
const sanctionMenu = addSteps(listingReport, pressButton('Take action'));
const rejectSheet = addSteps(review, pressButton(/^Reject$/));
const undeliveredReview = addResponses(review, {
  '/staff/claims/:id': overrideFields({
    allowedActions: ['refund', 'mark_delivered'],
    rejectBlocker: 'delivery_not_recorded',
  }),
});
const listingSearch = createStaffScene('StaffListingSearch');

function createApplicantScene(values, expectedText): Scene {
  return addResponses(
    applicant,
    { '/staff/verification-requests/:id': overrideFields(values) },
    expectedText,
  );
}

function createRefundScene(refundStatus, expectedText, staffOptions = {}): Scene {
  const responses = { '/staff/claims/:id': overrideFields({ refundStatus, ...staffOptions }) };
  return addResponses(unconfirmedReview, responses, expectedText);
}

/** Shows one alert of a `type` that the demo lacks, since it takes days or a gateway outage. */
function createAlertScene(type, state, allowedActions, expectedText): Scene {
  const pickupDate = toCalendarDate(subDays(new Date(), 16));
  const pickupWindow = `${pickupDate}T10:00:00Z/${pickupDate}T12:00:00Z`;
  const values = { type, state, allowedActions, pickupWindow, reason: null, claimId: 'unused' };
  const replaceAlerts = transformResponse(({ items }) => ({
    items: [{ ...items.find(alert => alert.trackingNo), ...values }],
    nextCursor: null,
  }));
  return addResponses(alerts, { '/staff/order-alerts': replaceAlerts }, expectedText);
}

export const STAFF_SCENES: Scenes = {
  staff: { ...createStaffScene('StaffHome'), isMain: true },
  'staff-claims': claimQueue,
  'staff-claims-decided': addSteps(claimQueue, pressControl('tab', 'Decided')),
  'staff-claims-nothing-found': {
    ...addSteps(claimQueue, fillField('Order reference', 'ZZZZ-22')),
    expectedText: 'Nothing found',
  },
  'review-replied': { ...review, isMain: true },
  'review-end': addSteps(unconfirmedReview, scrollToEnd),
  'review-no-reply': unansweredReview,
  'review-messages-sheet': addSteps(unansweredReview, pressButton('Their messages')),
  'review-refund-sheet': { ...addSteps(review, pressButton(/^Refund ·/)), isMain: true },
  'review-reject-sheet': rejectSheet,
  'review-reject-errors': addSteps(rejectSheet, pressButton('Reject claim')),
  'review-not-delivered': undeliveredReview,
  'review-mark-delivered-sheet': addSteps(undeliveredReview, pressButton('Mark delivered')),
  'review-refund-in-progress': createRefundScene('in_progress', 'Refund in progress', {
    allowedActions: [],
    refundBlocker: 'refund_in_progress',
    rejectBlocker: 'refund_in_progress',
  }),
  'review-refund-unconfirmed': { ...unconfirmedReview, expectedText: 'Refund not confirmed' },
  'review-refund-overdue': createRefundScene('overdue', 'over a day'),
  'review-refund-not-sent': createRefundScene('not_applied', 'Refund not sent', {
    allowedActions: ['refund', 'reject'],
    rejectBlocker: null,
  }),
  'review-refund-refused': createReviewScene('Desert Dusk palette'),
  'review-refunded': createReviewScene('Plum pleated skirt'),
  'review-rejected': createReviewScene('Oatmeal cable cardigan'),
  'review-conflict-of-interest': addResponses(review, {
    '/staff/claims/:id': overrideFields({
      refundBlocker: 'conflict_of_interest',
      rejectBlocker: 'conflict_of_interest',
    }),
  }),
  'staff-verifications': applicants,
  'staff-verification': applicant,
  'staff-verification-approve-sheet': addSteps(applicant, pressButton('Approve')),
  'staff-verification-resubmitted': createApplicantScene(
    { previousRejectReason: 'We couldn’t read your ID.' },
    'Rejected or revoked before',
  ),
  'staff-verification-decided': createApplicantScene(
    { status: 'approved', selfieUrl: null, idPhotoUrl: null },
    'have been deleted',
  ),
  'staff-verification-reject-sheet': addSteps(applicant, pressButton('Reject')),
  alerts: { ...alerts, isMain: true },
  'alerts-end': addSteps(alerts, scrollToEnd),
  'alerts-retry-sheet': addSteps(alerts, pressButton('Retry payout')),
  'alerts-mark-delivered-sheet': addSteps(alerts, pressButton('Mark delivered')),
  'alerts-cancel-sheet': addSteps(alerts, pressButton('Cancel and refund')),
  'alert-not-delivered': createAlertScene(
    'not_delivered',
    'picked_up',
    ['mark_delivered', 'cancel'],
    'Not delivered',
  ),
  'alert-charge-unconfirmed': createAlertScene(
    'charge_unconfirmed',
    'cancelled',
    ['retry'],
    'Payment not confirmed',
  ),
  'alert-refund-refused': createAlertScene(
    'refund_failed',
    'cancelled',
    ['retry'],
    'Refund refused',
  ),
  'alert-refund-unconfirmed': createAlertScene(
    'refund_unconfirmed',
    'disputed',
    ['review_claim'],
    'Review claim',
  ),
  'alert-payout-unconfirmed': createAlertScene(
    'payout_unconfirmed',
    'completed',
    ['retry'],
    'Payout not confirmed',
  ),
  'staff-shop-requests': shops,
  'staff-shop-decline-sheet': addSteps(shops, pressButton(/^Decline /)),
  'staff-shops': addSteps(shops, pressControl('tab', 'Managed')),
  'staff-shops-empty': addResponses(
    addSteps(shops, pressControl('tab', 'Managed')),
    { '/staff/shops': returnEmptyPage, '/staff/waiting-orders': returnEmptyPage },
    'No managed shops yet',
  ),
  'staff-shop': createStaffScene('MyShop', findManagedShop('Casa Elena')),
  'staff-shop-orders': createStaffScene('ManagedOrders', findManagedShop('Casa Elena')),
  'staff-reports': reports,
  'staff-report-conversation': createStaffScene('ReportReview', findReport('scam')),
  'staff-report-listing': { ...listingReport, isMain: true },
  'staff-report-action-sheet': sanctionMenu,
  'staff-report-revoke-sheet': addSteps(sanctionMenu, pressButton('Revoke her verification')),
  'staff-report-dismiss-sheet': addSteps(listingReport, pressButton(/^Dismiss$/)),
  'staff-report-decided': addResponses(
    listingReport,
    { '/staff/reports/:id': overrideFields({ status: 'dismissed', allowedActions: [] }) },
    'This report was dismissed',
  ),
  'staff-report-conflict-of-interest': addResponses(
    listingReport,
    { '/staff/reports/:id': overrideFields({ hasConflictOfInterest: true, allowedActions: [] }) },
    'A colleague has to decide this',
  ),
  'staff-listing-search': listingSearch,
  'staff-listing-nothing-found': {
    ...addSteps(listingSearch, fillField('Search listings', 'snowboard')),
    expectedText: 'Nothing found',
  },
  'staff-takedown-sheet': addSteps(
    listingSearch,
    pressButton('Options for'),
    pressButton('Take down'),
  ),
};
