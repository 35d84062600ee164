import { listInventoryActions } from './inventory';

const ITEM = { category: 'clothes', state: 'active', quantity: 1, hasPrepDatePassed: false };

it.each([
  [{}, ['edit', 'pause', 'delete']],
  [{ state: 'paused' }, ['resume', 'edit', 'delete']],
  [{ state: 'paused', quantity: 0 }, ['restock', 'edit', 'delete']],
  [
    { state: 'paused', category: 'food', hasPrepDatePassed: true },
    ['changeDate', 'edit', 'delete'],
  ],
  [{ state: 'sold_out', quantity: 0 }, ['restock', 'edit', 'delete']],
  [{ state: 'draft' }, ['publish', 'edit', 'delete']],
  [{ state: 'removed' }, []],
])('lists the owner’s actions for %j', (overrides, expectedActions) => {
  expect(listInventoryActions({ ...ITEM, ...overrides }, true)).toEqual(expectedActions);
});

it('lets managing staff only edit and pause', () => {
  expect(listInventoryActions(ITEM, false)).toEqual(['edit', 'pause']);
});
