import { groupPriceDigits, parsePriceMinor } from './price';

it.each([
  ['50', 5000],
  ['19.99', 1999],
  ['12,50', 1250],
  ['12.5', 1250],
  ['12.', 1200],
  ['$12.50', 1250],
  ['12,50 €', 1250],
  ['USD 12.50', 1250],
  ['1,250.00', 125000],
  ['1.250,00', 125000],
  ['1 250,00', 125000],
  ['1,00,000', 10000000],
  ['١٢٫٥٠', 1250],
])('parses %s as %d', (input, expectedMinor) => {
  expect(parsePriceMinor(input)).toEqual({ priceMinor: expectedMinor });
});

it.each([
  ['', /Enter a price\./],
  ['1,250', /two ways/],
  ['0.999', /two decimals/],
  ['-5', /in numbers/],
  ['5k', /in numbers/],
  ['1.2.3', /in numbers/],
])('refuses "%s" and names the cause', (input, expectedMessage) => {
  expect(parsePriceMinor(input).error).toMatch(expectedMessage);
});

it('groups the digits of a large price without changing its value', () => {
  const groupedPrice = groupPriceDigits('100000');

  expect(groupedPrice).toMatch(/^1\D?00\D000\D00$/);
  expect(parsePriceMinor(groupedPrice)).toEqual({ priceMinor: 10_000_000 });
});

it.each(['12,5', '1.234', 'abc', ''])('leaves the small or invalid price %j ungrouped', input => {
  expect(groupPriceDigits(input)).toBe(input);
});
