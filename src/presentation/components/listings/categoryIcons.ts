import type { Category } from '../../../domain/listings';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  fashion: 'shopping-bag',
  clothes: 'shirt',
  accessories: 'gem',
  beauty: 'sparkles',
  lifestyle: 'lamp',
  handmade: 'scissors',
  kids: 'baby',
  books: 'book-open',
  food: 'cake-slice',
};
