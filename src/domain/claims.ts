import type { Schemas } from '../types/api';
import { formatCount } from './text';

export type Claim = Schemas['ClaimResponse'];
export type ClaimReview = Schemas['ClaimReviewResponse'];
export type ClaimSummary = Schemas['ClaimSummary'];
type ClaimHistory = Schemas['ClaimHistory'];

/** Formats as in "9 orders placed · first claim" and "31 orders received · 2 other claims, 1 refunded". */
export function formatClaimHistory(history: ClaimHistory, verb: 'placed' | 'received'): string {
  const { orderCount, otherClaimCount, refundedClaimCount } = history;
  const otherClaims = `${formatCount(otherClaimCount, 'other claim')}, ${refundedClaimCount || 'none'} refunded`;
  return `${formatCount(orderCount, 'order')} ${verb} · ${otherClaimCount ? otherClaims : 'first claim'}`;
}
