import * as z from 'zod/mini';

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

function createPhotosSchema(limits: Limits) {
  const maxCount = limits.maxClaimPhotoCount;
  return z.array(z.custom<FormPhoto>()).check(z.maxLength(maxCount, `Add at most ${maxCount}.`));
}

export function createClaimSchema(limits: Limits) {
  return z.object({
    reason: z.pipe(
      z.nullable(z.enum(CLAIM_REASONS)),
      z.enum(CLAIM_REASONS, 'Choose what’s wrong.'),
    ),
    text: createTextSchema({
      minLength: limits.minClaimTextLength,
      maxLength: limits.maxClaimTextLength,
      requiredMessage: 'Describe the problem.',
      isMultiline: true,
    }),
    photos: createPhotosSchema(limits).check(z.minLength(1, 'Add at least one photo.')),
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
