import type { ClaimReview } from '../../../domain/claims';
import { formatDayAndTime } from '../../../domain/dates';
import type { NoticeProps } from '../../components/Notice';

function describeDecision(review: ClaimReview, decidedAt: string, staffId: string): NoticeProps {
  const name = review.decidedBy === staffId ? 'you' : (review.decidedByName ?? 'a colleague');
  const time = formatDayAndTime(decidedAt);
  if (review.status === 'refunded') {
    return {
      tone: 'success',
      icon: 'circle-check',
      title: `Refunded by ${name}`,
      message: `${time}\nThe payment provider confirmed it, and both members have been told.`,
    };
  }
  return {
    tone: 'neutral',
    icon: 'circle-x',
    title: `Rejected by ${name}`,
    message: `${time}\n${review.rejectReason}`,
  };
}

function describeRefund({ refundStatus, refundAttempts }: ClaimReview): NoticeProps | null {
  const lastAttempt = refundAttempts.at(-1);
  switch (refundStatus) {
    case 'in_progress':
      return {
        tone: 'primary',
        icon: 'loader',
        title: 'Refund in progress',
        message: 'We’re waiting for the payment provider. This screen updates by itself.',
      };
    case 'unconfirmed':
      return {
        tone: 'warning',
        icon: 'clock-alert',
        title: 'Refund not confirmed',
        message:
          'The payment provider didn’t answer. Retrying is safe: she can only be refunded once.',
      };
    case 'overdue':
      return {
        tone: 'danger',
        icon: 'clock-alert',
        title: 'Refund unconfirmed for over a day',
        message:
          'Ask the payment provider, and share the refund reference below. Retrying is still safe.',
      };
    case 'refused':
      return {
        tone: 'danger',
        icon: 'circle-alert',
        title: 'Refund refused',
        message: `“${lastAttempt?.reason}” No money moved. Retry, or ask the payment provider why.`,
      };
    case 'not_applied':
      return {
        tone: 'danger',
        icon: 'circle-alert',
        title: 'Refund not sent',
        message: 'The payment provider has no record of it, so no money moved. Send it again.',
      };
    case 'none':
    case 'succeeded':
      return null;
  }
}

/** Returns what staff must know before reading the evidence, with its next step. */
export function describeReviewState(review: ClaimReview, staffId: string): NoticeProps | null {
  if (review.decidedAt) {
    return describeDecision(review, review.decidedAt, staffId);
  }
  if (review.refundBlocker === 'conflict_of_interest') {
    return {
      tone: 'warning',
      icon: 'users',
      title: 'A colleague has to decide this',
      message: 'You bought or sold this item, or worked on it for a managed shop.',
    };
  }
  return describeRefund(review);
}
