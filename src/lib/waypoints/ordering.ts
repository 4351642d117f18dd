import { ascending } from 'd3-array';

interface Ordered {
  id: string;
  order: number;
}

export type MoveDirection = 'up' | 'down';

export function sortByOrder<Item extends Ordered>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order || ascending(a.id, b.id));
}

export function getNextOrder(items: readonly Ordered[]): number {
  return items.reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}

/** Swaps the item `id` with its neighbour. An item at the end that it moves towards stays. */
export function moveItem<Item extends Ordered>(
  items: readonly Item[],
  id: string,
  direction: MoveDirection,
): Item[] {
  const movedItems = [...items];
  const index = items.findIndex((item) => item.id === id);
  const targetIndex = index + (direction === 'up' ? -1 : 1);
  if (index >= 0 && targetIndex >= 0) movedItems.splice(targetIndex, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

interface OrderChange<Item> {
  items: Item[];
  /** Last item first. Written in this sequence, a partial write leaves the other items in their order. */
  changedItems: Item[];
}

/** Makes `order` ascend along `items`, by raising it where necessary and never lowering it. */
export function raiseOrders<Item extends Ordered>(items: readonly Item[]): OrderChange<Item> {
  let minOrder = -Infinity;
  const raisedItems = items.map((item) => {
    const raisedItem = item.order >= minOrder ? item : { ...item, order: minOrder };
    minOrder = raisedItem.order + 1;
    return raisedItem;
  });
  return {
    items: raisedItems,
    changedItems: raisedItems.filter((item, index) => item !== items[index]).reverse(),
  };
}
