interface Linkable {
  isLinkedToNext?: boolean;
}

/** Splits `items` into runs of linked items. An item outside any superset is a run of one. */
export function groupSupersets<Item extends Linkable>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isLinkedToNext) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Returns each item's label, such as "A1" or "B2", or null for an item outside any superset. */
export function listSupersetLabels(items: readonly Linkable[]): (string | null)[] {
  const groups = groupSupersets(items);
  const supersets = groups.filter(group => group.length > 1);
  return groups.flatMap<string | null>(group => {
    if (group.length === 1) return [null];
    const letter = String.fromCharCode('A'.charCodeAt(0) + supersets.indexOf(group));
    return group.map((_, index) => `${letter}${index + 1}`);
  });
}

/** Removes the item at `index` without pulling the following item into its superset. */
export function removeItem<Item extends Linkable>(items: readonly Item[], index: number): Item[] {
  const endsSuperset = !items[index]?.isLinkedToNext;
  return items
    .map((item, itemIndex) =>
      itemIndex === index - 1 && endsSuperset && item.isLinkedToNext
        ? { ...item, isLinkedToNext: false }
        : item,
    )
    .filter((_, itemIndex) => itemIndex !== index);
}

function moveElement<Element>(
  elements: readonly Element[],
  index: number,
  offset: -1 | 1,
): Element[] {
  const result = [...elements];
  result.splice(Math.max(0, index + offset), 0, ...result.splice(index, 1));
  return result;
}

function linkGroup<Item extends Linkable>(group: Item[]): Item[] {
  return group.map((item, index) => ({ ...item, isLinkedToNext: index < group.length - 1 }));
}

/** Moves the item at `index` inside its superset. From the superset's edge, moves the whole superset. */
export function moveItem<Item extends Linkable>(
  items: readonly Item[],
  index: number,
  offset: -1 | 1,
): Item[] {
  const item = items[index];
  const neighbor = items[index + offset];
  if (!item || !neighbor) return [...items];

  const groups = groupSupersets(items);
  const groupIndex = groups.findIndex(group => group.includes(item));
  const reorderedGroups = groups[groupIndex]?.includes(neighbor)
    ? groups.map(group =>
        group.includes(item) ? moveElement(group, group.indexOf(item), offset) : group,
      )
    : moveElement(groups, groupIndex, offset);
  return reorderedGroups.flatMap(linkGroup);
}
