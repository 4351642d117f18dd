import fc from 'fast-check';

import { getNextOrder, moveItem, raiseOrders, sortByOrder } from '../../../src/lib/waypoints/ordering';

const buildItems = (...orders: number[]) =>
  orders.map((order, index) => ({ id: 'abcdefghij'[index]!, order }));
const joinIds = (items: { id: string }[]) => items.map(({ id }) => id).join('');

test.each([
  ['b', 'up', 'bac'],
  ['b', 'down', 'acb'],
  ['a', 'up', 'abc'],
  ['c', 'down', 'abc'],
  ['x', 'down', 'abc'],
] as const)('moving %s %s in abc gives %s', (id, direction, expectedIds) => {
  expect(joinIds(moveItem(buildItems(0, 1, 2), id, direction))).toBe(expectedIds);
});

test('the next order follows the highest one, across gaps', () => {
  expect([getNextOrder([]), getNextOrder(buildItems(7, 2))]).toEqual([0, 8]);
});

test('a gap in the orders ends the changes', () => {
  expect(raiseOrders(buildItems(1, 0, 9)).changedItems).toEqual([{ id: 'b', order: 2 }]);
});

test('any prefix of the writes of a move leaves the old order or the new one', () => {
  const ordersArbitrary = fc.uniqueArray(fc.nat(14), { minLength: 2, maxLength: 10 });
  fc.assert(
    fc.property(
      ordersArbitrary,
      fc.nat(9),
      fc.constantFrom('up', 'down'),
      fc.nat(10),
      (orders, index, direction, writeCount) => {
        const oldItems = sortByOrder(buildItems(...orders));
        const { items, changedItems } = raiseOrders(
          moveItem(oldItems, oldItems[index % orders.length]!.id, direction),
        );
        const writtenItems = changedItems.slice(0, writeCount);
        const storedItems = oldItems.map((item) => writtenItems.find(({ id }) => id === item.id) ?? item);
        expect([joinIds(oldItems), joinIds(items)]).toContain(joinIds(sortByOrder(storedItems)));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
