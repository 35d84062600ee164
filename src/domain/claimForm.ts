import { z } from 'zod/v3';

import type { Limits } from '../types/api';
import type { FormPhoto } from './photos';
import { createTextSchema } from './textSchema';

export const CLAIM_REASONS = ['misrepresented', 'damaged', 'defective'] as const;

export type ClaimReason = (typeof CLAIM_REASONS)[number];

/** The text and photos of a claim, or of the seller's reply. */
export interface StatementValues {
  text: string;
  photos: FormPhoto[];
}

export interface ClaimFormValues extends StatementValues {
  reason: ClaimReason | null;
}

/** Followed by the order's id. */
export const CLAIM_DRAFT_PREFIX = 'claim:';
/** Followed by the claim's id. */
export const REPLY_DRAFT_PREFIX = 'claim-reply:';

function createPhotosSchema(limits: Limits) {
  const maxCount = limits.maxClaimPhotoCount;
  return z.array(z.custom<FormPhoto>()).max(maxCount, `Add at most ${maxCount}.`);
}

export function createClaimSchema(limits: Limits) {
  return z.object({
    reason: z
      .enum(CLAIM_REASONS)
      .nullable()
      .pipe(z.enum(CLAIM_REASONS, { message: 'Choose what’s wrong.' })),
    text: createTextSchema({
      minLength: limits.minClaimTextLength,
      maxLength: limits.maxClaimTextLength,
      requiredMessage: 'Describe the problem.',
      isMultiline: true,
    }),
    photos: createPhotosSchema(limits).min(1, 'Add at least one photo.'),
  });
}

export function createReplySchema(limits: Limits) {
  return z.object({
    text: createTextSchema({
      maxLength: limits.maxClaimTextLength,
      requiredMessage: 'Write your reply.',
      isMultiline: true,
    }),
    photos: createPhotosSchema(limits),
  });
}
