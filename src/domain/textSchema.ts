import { z } from 'zod/v3';

import { countCharacters, normalizeLine, normalizeText } from './text';

interface TextRules {
  minLength?: number;
  maxLength: number;
  /** Shown when the field is empty and `minLength` is above 0. */
  requiredMessage?: string;
  isMultiline?: boolean;
}

/** A text field that is normalized and measured as on the server. */
export function createTextSchema({
  minLength = 1,
  maxLength,
  requiredMessage = 'This is required.',
  isMultiline = false,
}: TextRules) {
  return z
    .string()
    .transform(isMultiline ? normalizeText : normalizeLine)
    .refine(text => minLength === 0 || text !== '', requiredMessage)
    .refine(text => countCharacters(text) >= minLength, `Use at least ${minLength} characters.`)
    .refine(text => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}
