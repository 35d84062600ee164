import type { Schemas } from '../../types/api';

/** A refusal by the server, or a request that got no answer (`status` 0). */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields }: Schemas['ErrorResponse']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
  }

  get isRetryable(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** Returns the text to show a member for any error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}
