/** Splits `items` into consecutive groups whose sizes add up to at most `maxSize`. */
export function splitBySize<Item>(
  items: readonly Item[],
  maxSize: number,
  getSize: (item: Item) => number,
): Item[][] {
  const groups: Item[][] = [];
  let groupSize = 0;
  for (const item of items) {
    const size = getSize(item);
    const group = groups.at(-1);
    if (group && groupSize + size <= maxSize) {
      group.push(item);
      groupSize += size;
    } else {
      groups.push([item]);
      groupSize = size;
    }
  }
  return groups;
}
