import {
  type CountryCode,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { z } from 'zod/v3';

import type { Schemas } from '../types/api';
import { convertDigitsToAscii } from './text';

const INVALID_PHONE_MESSAGE = 'Check this phone number and its country code.';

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

export function formatCallingCode(region: string): string {
  return `+${getCountryCallingCode(region as CountryCode)}`;
}

/** Splits a valid number into its own region and its national form, or returns null. */
export function splitPhone(text: string, region: string): { region: string; text: string } | null {
  const number = parsePhoneNumberFromString(parsePhone(text, region) ?? '');
  return number?.country ? { region: number.country, text: number.formatNational() } : null;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .trim()
    .toLowerCase();
}

/** Returns the regions that match `searchText` by name, region code or calling code. */
export function filterPhoneRegions(regions: Schemas['PhoneRegion'][], searchText: string) {
  const term = foldText(convertDigitsToAscii(searchText)).replace(/^\+/, '');
  return regions.filter(
    ({ name, region, callingCode }) =>
      foldText(name).includes(term) || foldText(region) === term || callingCode.startsWith(term),
  );
}

/** A phone field whose output is in E.164. */
export function createPhoneSchema(region: string) {
  return z
    .string()
    .refine(text => text.trim() !== '', 'Enter your phone number.')
    .refine(text => parsePhone(text, region) !== null, INVALID_PHONE_MESSAGE)
    .transform(text => parsePhone(text, region) ?? text);
}
