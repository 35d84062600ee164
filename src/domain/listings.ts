export const CATEGORY_LABELS = {
  fashion: 'Fashion',
  clothes: 'Clothes',
  accessories: 'Accessories',
  beauty: 'Beauty',
  lifestyle: 'Lifestyle',
  handmade: 'Handmade',
  kids: 'Kids',
  books: 'Books',
  food: 'Food & desserts',
};

export const CONDITION_LABELS = { new: 'New', preloved: 'Pre-loved' };

export type Category = keyof typeof CATEGORY_LABELS;
export type Condition = keyof typeof CONDITION_LABELS;

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as [Category, ...Category[]];

export const MEMBER_MADE_CATEGORIES: Category[] = ['handmade', 'food'];

const MAX_SIZE_CODE_LENGTH = 4;

/** Labels a code, as in "Size M". Longer text, such as "One size" or "8 inch", explains itself. */
export function formatSize(size: string): string {
  return size.length <= MAX_SIZE_CODE_LENGTH ? `Size ${size}` : size;
}
