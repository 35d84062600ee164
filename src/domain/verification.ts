import { differenceInYears } from 'date-fns/differenceInYears';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod/v3';

import type { PhotoFile } from '../services/DeviceServices';
import type { Config } from '../types/api';
import { parseCalendarDate, toCalendarDate } from './dates';
import { createPhoneSchema } from './phones';
import { createTextSchema } from './textSchema';

/** Returns the latest birth date of someone who is `ageYears` old today. */
export function getLatestBirthDate(ageYears: number, now = new Date()): string {
  return toCalendarDate(subYears(now, ageYears));
}

export function calculateAgeYears(birthDate: string, now = new Date()): number {
  return differenceInYears(now, parseCalendarDate(birthDate));
}

function createPhotoSchema(requiredMessage: string) {
  return z.custom<PhotoFile | null>().pipe(z.custom<PhotoFile>(Boolean, requiredMessage));
}

export function createVerificationSchema({ limits, phoneRegion }: Config) {
  return z.object({
    displayName: createTextSchema({
      maxLength: limits.maxDisplayNameLength,
      requiredMessage: 'Enter your name as it appears on your ID.',
    }),
    birthDate: z
      .string()
      .min(1, 'Choose your date of birth.')
      .refine(
        date => date <= getLatestBirthDate(limits.minAgeYears),
        `You need to be ${limits.minAgeYears} or older to join.`,
      ),
    phone: createPhoneSchema(phoneRegion),
    selfie: createPhotoSchema('Add a selfie.'),
    idPhoto: createPhotoSchema('Add a photo of your ID.'),
    declaredWoman: z
      .boolean()
      .refine(Boolean, 'Sorella is only for women. Confirm this to continue.'),
  });
}

type VerificationSchema = ReturnType<typeof createVerificationSchema>;

export type VerificationInput = z.input<VerificationSchema>;
export type VerificationValues = z.output<VerificationSchema>;
