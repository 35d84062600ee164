import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from './dates';

/** Returns the phone's calendar date `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return toCalendarDate(addDays(new Date(), dayOffset));
}

/** Returns the message for a missing or past preparation date. */
export function findPrepDateError(prepDate: string): string | undefined {
  if (!prepDate) {
    return 'Choose the day this food is prepared.';
  }
  return prepDate < getRelativeDate(0) ? 'Choose today or a later date.' : undefined;
}

/** The request fields of a date. The offset lets the server end it at the phone's midnight. */
export function buildPrepDateFields(prepDate: string) {
  return { prepDate, utcOffsetMinutes: -new Date().getTimezoneOffset() };
}
