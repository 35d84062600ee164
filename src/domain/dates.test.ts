import { formatDay, formatTime } from './dates';

const SUNDAY = new Date(2027, 0, 10, 12);

it('names a day of the coming week by its weekday', () => {
  expect(formatDay('2027-01-13', SUNDAY)).toBe('Wed');
});

it('names a day of the past week by its date', () => {
  expect(formatDay('2027-01-06', SUNDAY)).toMatch(/^(Jan\s6|6\sJan)$/);
});

it('formats a time without a line break opportunity', () => {
  expect(formatTime('2027-01-10T07:46:00')).toMatch(/^0?7:46(\u00a0am)?$/i);
});

it('names the previous day “Yesterday”', () => {
  expect(formatDay('2027-01-09', SUNDAY)).toBe('Yesterday');
});
