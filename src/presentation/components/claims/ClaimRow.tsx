import { useNavigation } from '@react-navigation/native';

import { useFormatMoney } from '../../../data/queries/config';
import type { ClaimSummary } from '../../../domain/claims';
import { formatAge, formatDay } from '../../../domain/dates';
import { ItemRow } from '../ItemRow';
import { StatusPill, type StatusPillProps } from '../StatusPill';
import { REASON_WORDING } from './reasons';

const REFUND_PILLS: Record<ClaimSummary['refundStatus'], StatusPillProps | null> = {
  none: null,
  in_progress: { label: 'Refunding', tone: 'primary' },
  unconfirmed: { label: 'Unconfirmed', tone: 'warning' },
  overdue: { label: 'Refund overdue', tone: 'danger' },
  refused: { label: 'Refund refused', tone: 'danger' },
  not_applied: { label: 'Refund not sent', tone: 'danger' },
  succeeded: { label: 'Refunded', tone: 'success' },
};

function getStatusPill({ status, refundStatus, hasReply }: ClaimSummary): StatusPillProps {
  if (status === 'rejected') {
    return { label: 'Rejected', tone: 'neutral' };
  }
  const replyPill: StatusPillProps = hasReply
    ? { label: 'Seller replied', tone: 'primary' }
    : { label: 'No reply yet', tone: 'neutral' };
  return REFUND_PILLS[refundStatus] ?? replyPill;
}

/** A claim in a staff list, which opens its review. Put it in a `RowGroup`. */
export function ClaimRow({ claim }: { claim: ClaimSummary }) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const time = claim.decidedAt ? formatDay(claim.decidedAt) : formatAge(claim.createdAt);
  const reason = REASON_WORDING[claim.reason].label;
  return (
    <ItemRow
      photoUrl={claim.thumbnailUrl}
      title={claim.title}
      subtitle={`${reason} · ${time}\n${formatMoney(claim.totalMinor)} · ${claim.referenceCode}`}
      status={<StatusPill {...getStatusPill(claim)} />}
      onPress={() => navigation.navigate('ClaimReview', { claimId: claim.id })}
    />
  );
}
