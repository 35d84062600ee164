import { z } from 'zod/v3';

import { createPhoneSchema } from './phones';
import { convertDigitsToAscii } from './text';

export const CODE_LENGTH = 6;

export type SignInMode = 'signIn' | 'createAccount';

export function createSignInSchema(mode: SignInMode, region: string) {
  const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Check this email address.');
  return z.object({
    phone: createPhoneSchema(region),
    email: mode === 'createAccount' ? emailSchema : z.string(),
  });
}

export type SignInValues = z.infer<ReturnType<typeof createSignInSchema>>;

/** Returns the leading digits of typed or pasted text, as in "123 456". */
export function extractCode(text: string): string {
  return convertDigitsToAscii(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
