import { CONFIG } from '../testing/fixtures';
import {
  addRecentSearch,
  createFilterFormValues,
  createFilterSchema,
  listActiveFilters,
} from './search';

const parseFilters = values =>
  createFilterSchema(CONFIG.limits).safeParse({ ...createFilterFormValues({}), ...values });

it.each([
  [{ minPrice: '12,50' }, { minPriceMinor: 1250 }],
  [{ maxPrice: '$19.99' }, { maxPriceMinor: 1999 }],
  [{ maxPrice: '99999999' }, { maxPriceMinor: CONFIG.limits.maxPriceMinor }],
  [{ city: ' New  York ' }, { city: 'New York' }],
  [{ city: ' ', minPrice: ' ' }, {}],
])('parses the filter form %j', (values, expectedFilters) => {
  expect(parseFilters(values).data).toEqual({ category: [], ...expectedFilters });
});

it.each([
  [{ minPrice: 'cheap' }, 'minPrice'],
  [{ minPrice: '20', maxPrice: '10' }, 'maxPrice'],
  [{ city: 'x'.repeat(81) }, 'city'],
])('refuses the filter form %j', (values, expectedField) => {
  expect(parseFilters(values).error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

it('removes one filter and keeps the others', () => {
  const [firstFilter] = listActiveFilters({ category: ['kids', 'books'], city: 'Austin' }, String);

  expect(firstFilter).toEqual({
    label: 'Kids',
    remainingFilters: { category: ['books'], city: 'Austin' },
  });
});

it('moves a repeated search to the front', () => {
  expect(addRecentSearch(['cake', 'dress'], 'Dress')).toEqual(['Dress', 'cake']);
});
