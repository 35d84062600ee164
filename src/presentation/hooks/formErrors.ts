import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../data/api/ApiError';

/**
 * Shows a 422's messages beside the form's fields, and returns whether any field matched.
 * `aliases` maps a request field to the form field that has another name.
 */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  aliases: Record<string, Path<Values>> = {},
): boolean {
  const messages = Object.entries(error instanceof ApiError ? error.fields : {})
    .map(([name, message]) => ({ name: aliases[name] ?? (name as Path<Values>), message }))
    .filter(({ name }) => name in form.getValues());
  messages.forEach(({ name, message }) => form.setError(name, { message }));
  return messages.length > 0;
}

export function hasFieldErrors(error: unknown): boolean {
  return error instanceof ApiError && Object.keys(error.fields).length > 0;
}
