import { suggestOrderSide } from './orders';

const WAITING = { section: 'needs_you', updatedAt: '2027-01-01T00:00:00Z' };
const OLDER = { section: 'finished', updatedAt: '2027-01-02T00:00:00Z' };
const NEWER = { section: 'in_progress', updatedAt: '2027-01-03T00:00:00Z' };

it.each([
  ['buying', 'there are no orders', [], []],
  ['buying', 'only a purchase needs the member', [WAITING], [NEWER]],
  ['selling', 'both sides need the member', [WAITING, NEWER], [WAITING]],
  ['selling', 'a sale changed last', [OLDER], [NEWER]],
  ['buying', 'a purchase changed last', [NEWER], [OLDER]],
])('suggests %s when %s', (expectedSide, _condition, purchases, sales) => {
  expect(suggestOrderSide(purchases, sales)).toBe(expectedSide);
});
