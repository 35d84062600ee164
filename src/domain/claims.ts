import type { Schemas } from '../types/api';
import { formatCount } from './text';

export type Claim = Schemas['ClaimResponse'];
export type ClaimReview = Schemas['ClaimReviewResponse'];
export type ClaimSummary = Schemas['ClaimSummary'];
export type ClaimHistory = Schemas['ClaimHistory'];

/** Formats a member's other claims, as in "first claim" and "2 other claims, 1 refunded". */
export function formatOtherClaims({ otherClaimCount, refundedClaimCount }: ClaimHistory): string {
  if (otherClaimCount === 0) {
    return 'first claim';
  }
  return `${formatCount(otherClaimCount, 'other claim')}, ${refundedClaimCount || 'none'} refunded`;
}
