import type { Schemas } from '../types/api';
import { formatDay } from './dates';

export type InventoryItem = Schemas['InventoryItem'];
export type InventoryState = Schemas['ListingState'];
export type InventoryAction =
  'publish' | 'changeDate' | 'restock' | 'resume' | 'edit' | 'pause' | 'delete';

export const INVENTORY_STATE_LABELS: Record<InventoryState, string> = {
  active: 'Active',
  removed: 'Taken down',
  paused: 'Paused',
  sold_out: 'Sold out',
  draft: 'Drafts',
};

/** Returns the count of each state. The draft on the phone, if any, counts as a draft. */
export function countByState(
  { soldOut, draft, ...counts }: Schemas['ListingCounts'],
  hasLocalDraft: boolean,
): Record<InventoryState, number> {
  return { ...counts, sold_out: soldOut, draft: draft + (hasLocalDraft ? 1 : 0) };
}

/** Returns the actions that put `item` on sale or keep it there. */
function listSaleActions(item: InventoryItem): InventoryAction[] {
  if (item.state === 'draft') {
    return ['publish'];
  }
  if (item.quantity === 0) {
    return ['restock'];
  }
  const canResume = item.state === 'paused' && !item.hasPrepDatePassed;
  return [
    ...(canResume ? (['resume'] as const) : []),
    ...(item.category === 'food' ? (['changeDate'] as const) : []),
  ];
}

/** Returns what the owner, or managing staff, can do with `item`, the most likely first. */
export function listInventoryActions(item: InventoryItem, isOwner: boolean): InventoryAction[] {
  if (item.state === 'removed') {
    return [];
  }
  const sharedActions: InventoryAction[] = item.state === 'active' ? ['edit', 'pause'] : ['edit'];
  return isOwner ? [...listSaleActions(item), ...sharedActions, 'delete'] : sharedActions;
}

/** Formats as in "$18.00 · 6 left · Tomorrow". */
export function formatInventorySummary(
  item: InventoryItem,
  formatMoney: (amountMinor: number) => string,
): string {
  const stock = item.quantity > 0 ? `${item.quantity} left` : 'None left';
  const day = item.prepDate && !item.hasPrepDatePassed && formatDay(item.prepDate);
  return [formatMoney(item.priceMinor), stock, day].filter(Boolean).join(' · ');
}
