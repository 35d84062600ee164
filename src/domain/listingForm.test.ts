import { CONFIG } from '../testing/fixtures';
import { BLANK_LISTING_VALUES, buildNewListingDraft, createListingSchema } from './listingForm';
import { getRelativeDate } from './prepDate';

const VALID_VALUES = {
  ...BLANK_LISTING_VALUES,
  photos: [{ url: 'http://api.test/media/photo-1' }],
  title: 'Lemon cake',
  category: 'food',
  condition: 'new',
  price: '18',
  prepDate: getRelativeDate(1),
};

function listInvalidFields(values, savedPrepDate) {
  const result = createListingSchema(CONFIG, savedPrepDate).safeParse({
    ...VALID_VALUES,
    ...values,
  });
  return result.error?.issues.map(issue => issue.path[0]) ?? [];
}

it.each([
  ['0.99', ['price']],
  ['1', []],
  ['100,000.00', []],
  ['100000.01', ['price']],
])('validates the price %s against the limits', (price, expectedFields) => {
  expect(listInvalidFields({ price })).toEqual(expectedFields);
});

it('reports a missing date together with the other errors', () => {
  expect(listInvalidFields({ prepDate: '', price: '' })).toEqual(['price', 'prepDate']);
});

it('refuses a date before today', () => {
  expect(listInvalidFields({ prepDate: getRelativeDate(-1) })).toEqual(['prepDate']);
});

it('accepts a past date that an edit leaves unchanged', () => {
  const prepDate = getRelativeDate(-1);

  expect(listInvalidFields({ prepDate }, prepDate)).toEqual([]);
});

it('ignores the date outside the food category', () => {
  expect(listInvalidFields({ category: 'books', prepDate: '' })).toEqual([]);
});

describe('buildNewListingDraft', () => {
  const previous = { ...VALID_VALUES, idempotencyKey: 'key-1' };

  it('keeps the idempotency key when text changes', () => {
    const draft = buildNewListingDraft({ ...VALID_VALUES, price: '20' }, previous);

    expect(draft.idempotencyKey).toBe('key-1');
  });

  it('replaces the idempotency key when a photo is removed', () => {
    const draft = buildNewListingDraft({ ...VALID_VALUES, photos: [] }, previous);

    expect(draft.idempotencyKey).not.toBe('key-1');
  });

  it('keeps no draft of a category alone', () => {
    const values = { ...BLANK_LISTING_VALUES, category: 'books' };

    expect(buildNewListingDraft(values, undefined)).toBeUndefined();
  });
});
