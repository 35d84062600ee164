import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod/mini';

import { convertDigitsToAscii } from './text';

export const INVALID_PHONE_MESSAGE = 'Check this phone number and its country code.';

/** Returns `text` in E.164, or null. A number without a country code belongs to `region`. */
export function parsePhone(text: string, region: string): string | null {
  const number = parsePhoneNumberFromString(convertDigitsToAscii(text), region as CountryCode);
  return number?.isValid() ? number.number : null;
}

/** Formats an E.164 number, leaving out the country code of `region`. */
export function formatPhone(phone: string, region?: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) {
    return phone;
  }
  return region && number.country === region
    ? number.formatNational()
    : number.formatInternational();
}

/** A phone field whose output is in E.164. */
export function createPhoneSchema(region: string) {
  return z.string().check(
    z.refine(text => text.trim() !== '', 'Enter your phone number.'),
    z.refine(text => parsePhone(text, region) !== null, INVALID_PHONE_MESSAGE),
    z.overwrite(text => parsePhone(text, region) ?? text),
  );
}
