import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, preventLineBreaks } from './text';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric' });
// Within half a year, a day and month are unambiguous.
const YEARLESS_DAY_COUNT = 182;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns the local calendar date of `date` as `YYYY-MM-DD`, without passing through UTC. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a `YYYY-MM-DD` date. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Formats a calendar date or a time as in "14 Mar 1995". */
export function formatDate(isoDate: string): string {
  return preventLineBreaks(dateFormat.format(parseISO(isoDate)));
}

/** Formats as in "Mar 2026". */
export function formatMonth(isoTime: string): string {
  return monthFormat.format(parseISO(isoTime));
}

export function formatTime(isoTime: string): string {
  return preventLineBreaks(timeFormat.format(parseISO(isoTime)));
}

/**
 * Formats as "Yesterday", "Today", "Tomorrow", "Tue" in the coming week, and otherwise as a date.
 * A past weekday would be indistinguishable from a deadline on the same screen.
 */
export function formatDay(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset >= -1 && dayOffset < 7) {
    return RELATIVE_DAY_NAMES[dayOffset] ?? weekdayFormat.format(date);
  }
  return Math.abs(dayOffset) < YEARLESS_DAY_COUNT
    ? preventLineBreaks(dayFormat.format(date))
    : formatDate(isoDate);
}

/** Formats as in "Tue, 19:42". */
export function formatDayAndTime(isoTime: string, now = new Date()): string {
  return `${formatDay(isoTime, now)}, ${formatTime(isoTime)}`;
}

function formatMinutes(minuteCount: number): string {
  if (minuteCount < 60) {
    return `${Math.max(minuteCount, 1)}\u00a0min`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 48 ? `${hourCount}\u00a0h` : formatCount(Math.floor(hourCount / 24), 'day');
}

/** Formats the time since `isoTime` as in "17 h". */
export function formatAge(isoTime: string, now = new Date()): string {
  return formatMinutes(differenceInMinutes(now, parseISO(isoTime)));
}

/** Formats the time until `isoTime` as in "21 h left". */
export function formatTimeLeft(isoTime: string, now = new Date()): string {
  return `${formatMinutes(differenceInMinutes(parseISO(isoTime), now))} left`;
}
