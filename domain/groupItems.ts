/** Groups, and the items within them, keep the order of `items`. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): [Item, ...Item[]][] {
  const groups = new Map<string | number, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}
