import { formatSize } from './listings';

it.each([
  ['M', 'Size M'],
  ['US 8', 'Size US 8'],
  ['One size', 'One size'],
  ['8 inch', '8 inch'],
])('formats the size %j as %j', (size, expectedText) => {
  expect(formatSize(size)).toBe(expectedText);
});
