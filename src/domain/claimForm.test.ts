import { CONFIG } from '../testing/fixtures';
import { createClaimSchema, createReplySchema } from './claimForm';

const PHOTO = { fileName: '1.jpg', retention: 'draft' };
const VALID_CLAIM = { reason: 'damaged', text: 'The side seam is torn open.', photos: [PHOTO] };

function getFirstError(overrides) {
  const result = createClaimSchema(CONFIG.limits).safeParse({ ...VALID_CLAIM, ...overrides });
  return result.error?.issues[0].message;
}

it.each([
  [{ reason: null }, 'Choose what’s wrong.'],
  [{ text: ' \n ' }, 'Describe the problem.'],
  [{ text: `${'x'.repeat(19)}   ` }, 'Use at least 20 characters.'],
  [{ text: 'x'.repeat(1001) }, 'Use at most 1000 characters.'],
  [{ photos: [] }, 'Add at least one photo.'],
  [{ photos: Array(7).fill(PHOTO) }, 'Add at most 6.'],
])('refuses invalid claim values, case %#', (overrides, expectedMessage) => {
  expect(getFirstError(overrides)).toBe(expectedMessage);
});

it('counts an emoji as one character', () => {
  expect(getFirstError({ text: '👗'.repeat(1000) })).toBeUndefined();
});

it('accepts a short reply without photos', () => {
  const result = createReplySchema(CONFIG.limits).safeParse({ text: 'Sorry!', photos: [] });

  expect(result.success).toBe(true);
});
