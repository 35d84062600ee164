import { CONFIG } from '../testing/fixtures';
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

it.each([0, 23])('accepts a member on her 18th birthday at local hour %i', hour => {
  jest.setSystemTime(new Date(2027, 2, 14, hour, 30));

  expect(parseBirthDate('2009-03-14').data.birthDate).toBe('2009-03-14');
});

it.each([0, 23])('refuses a member the day before her 18th birthday at local hour %i', hour => {
  jest.setSystemTime(new Date(2027, 2, 13, hour, 30));

  expect(parseBirthDate('2009-03-14').error.issues[0].message).toBe(
    'You need to be 18 or older to join.',
  );
});
