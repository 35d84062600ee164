import type { Claim } from '../../../domain/claims';
import { formatDayAndTime } from '../../../domain/dates';
import { REASON_WORDING } from '../../components/claims/reasons';
import type { StatusHeroProps } from '../../components/StatusHero';
import type { TimelineStep } from '../../components/Timeline';

type FormatMoney = (amountMinor: number) => string;

function describeBuyerStatus({ status, order }: Claim, formatMoney: FormatMoney): StatusHeroProps {
  const total = formatMoney(order.totalMinor);
  switch (status) {
    case 'open':
      return {
        icon: 'shield-ellipsis',
        tone: 'primary',
        title: 'We’re reviewing your claim',
        message: `Your ${total} is on hold until we decide. Please keep the item and its packaging.`,
      };
    case 'refunded':
      return {
        icon: 'shield-check',
        tone: 'success',
        title: `${total} refunded`,
        message:
          'Banks can take up to 10 working days to show it. You don’t need to return the item.',
      };
    case 'rejected':
      return {
        icon: 'shield-x',
        tone: 'neutral',
        title: 'Your claim wasn’t approved',
        message: 'There is no refund for this order, which is now complete.',
      };
  }
}

function describeSellerStatus({ status, reply }: Claim): StatusHeroProps {
  switch (status) {
    case 'open':
      return {
        icon: 'shield-alert',
        tone: 'warning',
        title: 'Your payout is on hold',
        message: reply
          ? 'We have your reply. Our team is now reviewing both sides of the claim.'
          : 'The buyer reported a problem. Reply soon, because our team may decide without waiting.',
      };
    case 'refunded':
      return {
        icon: 'undo-2',
        tone: 'neutral',
        title: 'The buyer was refunded',
        message: 'There is no payout and no fee for this order. The item isn’t returned.',
      };
    case 'rejected':
      return {
        icon: 'shield-check',
        tone: 'success',
        title: 'Decided in your favour',
        message: 'The order is complete, and your payout is no longer on hold.',
      };
  }
}

export function describeClaimStatus(claim: Claim, formatMoney: FormatMoney): StatusHeroProps {
  return claim.role === 'buyer'
    ? describeBuyerStatus(claim, formatMoney)
    : describeSellerStatus(claim);
}

export function listClaimSteps(claim: Claim): TimelineStep[] {
  const isBuyer = claim.role === 'buyer';
  const steps: TimelineStep[] = [
    {
      label: `${isBuyer ? 'You' : 'Buyer'} reported ${REASON_WORDING[claim.reason].problem}`,
      time: formatDayAndTime(claim.createdAt),
      status: 'done',
    },
  ];
  if (claim.reply) {
    const label = isBuyer ? 'Seller replied' : 'You replied';
    steps.push({ label, time: formatDayAndTime(claim.reply.createdAt), status: 'done' });
  }
  if (claim.decidedAt) {
    const isRefunded = claim.status === 'refunded';
    steps.push({
      label: isRefunded ? 'Refund sent' : 'Claim not approved',
      time: formatDayAndTime(claim.decidedAt),
      status: isRefunded || !isBuyer ? 'done' : 'stopped',
    });
  } else {
    steps.push(
      { label: 'In review', status: 'current' },
      { label: 'Decision', status: 'upcoming' },
    );
  }
  return steps;
}
