/** @jest-environment ./src/testing/TimeZoneEnvironment.js */

import { CONFIG } from '../testing/fixtures';
import { toCalendarDate } from './dates';
import { createVerificationSchema } from './verification';

const PHOTO = { fileName: '1.jpg', retention: 'temporary' };

function parseBirthDate(birthDate) {
  return createVerificationSchema(CONFIG).safeParse({
    displayName: 'Lena Okafor',
    birthDate,
    phone: '202 555 0143',
    selfie: PHOTO,
    idPhoto: PHOTO,
    declaredWoman: true,
  });
}

describe.each([
  ['Asia/Bangkok', '00:30+07:00'],
  ['Etc/GMT+8', '23:30-08:00'],
])('in %s at %s', (timeZone, time) => {
  beforeEach(() => global.setTimeZone(timeZone));

  it('submits the picked birth date unchanged', () => {
    const pickedDate = toCalendarDate(new Date(`1995-03-14T${time}`));

    expect(parseBirthDate(pickedDate).data.birthDate).toBe('1995-03-14');
  });

  it('shows a stored birth date unchanged', () => {
    // The module creates its formatters, and so fixes their time zone, when it is loaded.
    jest.isolateModules(() => {
      expect(require('./dates').formatDate('1995-03-14')).toMatch(/\b14\b/);
    });
  });

  it('accepts a member on her 18th birthday', () => {
    jest.setSystemTime(new Date(`2027-03-14T${time}`));

    expect(parseBirthDate('2009-03-14').success).toBe(true);
  });

  it('refuses a member the day before her 18th birthday', () => {
    jest.setSystemTime(new Date(`2027-03-13T${time}`));

    expect(parseBirthDate('2009-03-14').error.issues[0].message).toBe(
      'You need to be 18 or older to join.',
    );
  });
});
