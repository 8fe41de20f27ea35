/** Keeps one item per id, in the order of first occurrence. */
export function removeDuplicateIds<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
