import { nanoid } from 'nanoid/non-secure';

/** Returns a value for the `Idempotency-Key` header. Keys are scoped to the member, not secret. */
export function createIdempotencyKey(): string {
  return nanoid();
}
