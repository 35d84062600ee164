import { z } from 'zod/v3';

import type { Limits } from '../types/api';
import { createTextSchema } from './textSchema';

/** The server removes separators from the two numbers and checks their form. */
export function createPayoutAccountSchema(limits: Limits) {
  return z.object({
    holderName: createTextSchema({
      maxLength: limits.maxDisplayNameLength,
      requiredMessage: 'Enter the name on the account.',
    }),
    accountNumber: z.string().trim().min(1, 'Enter the account number.'),
    bankCode: z.string().trim(),
  });
}

export type PayoutAccountValues = z.infer<ReturnType<typeof createPayoutAccountSchema>>;
