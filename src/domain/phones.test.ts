import { filterPhoneRegions, parsePhone, splitPhone } from './phones';

const REGIONS = [
  { region: 'CI', name: 'Côte d’Ivoire', callingCode: '225' },
  { region: 'GB', name: 'United Kingdom', callingCode: '44' },
];

it.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  [' 1 202.555.0143 ', 'US', '+12025550143'],
  ['\u202a+1 (202) 555\u20110143\u202c', 'US', '+12025550143'],
  ['٢٠٢٥٥٥٠١٤٣', 'US', '+12025550143'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['555-0143', 'US', null],
])('parses %s in %s as %s', (text, region, expectedPhone) => {
  expect(parsePhone(text, region)).toBe(expectedPhone);
});

it('splits an international number into its region and national form', () => {
  expect(splitPhone('+442079460958', 'US')).toEqual({ region: 'GB', text: '020 7946 0958' });
});

it.each([
  ["cote d'ivoire", 'CI'],
  ['+44', 'GB'],
  ['KINGDOM ', 'GB'],
])('finds the region that matches %s', (searchText, expectedRegion) => {
  expect(filterPhoneRegions(REGIONS, searchText).map(({ region }) => region)).toEqual([
    expectedRegion,
  ]);
});
