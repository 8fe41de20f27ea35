// A list is stored as 16 shards, which keeps each value under Android's 2 MB limit and lets an edit
// rewrite one shard. An item's id selects its shard, so an interrupted write of several shards leaves
// each item in its old or its new state, and never drops or duplicates one.

export const SHARD_COUNT = 16;

export interface ListItem {
  id?: string;
  /** Selects the shard of an overlap, which has no id. */
  tripId?: string;
}

interface ShardedList {
  shards: ListItem[][];
  /** The shard index of each item, in list order. */
  shardOrder: number[];
}

function getShardIndex({ id, tripId }: ListItem): number {
  const lastHexDigit = (id ?? tripId ?? '').slice(-1);
  return parseInt(lastHexDigit, SHARD_COUNT) || 0;
}

export function splitIntoShards(items: ListItem[]): ShardedList {
  const shardOrder = items.map(getShardIndex);
  const shards = Array.from({ length: SHARD_COUNT }, (): ListItem[] => []);
  items.forEach((item) => shards[getShardIndex(item)]?.push(item));
  return { shards, shardOrder };
}

/** After an interrupted write, `shardOrder` can be out of date. Items that it omits come last. */
export function mergeShards({ shards, shardOrder }: ShardedList): ListItem[] {
  const remainingItems = shards.map((shard) => [...shard]);
  const orderedItems = shardOrder.flatMap((shardIndex) => remainingItems[shardIndex]?.shift() ?? []);
  return [...orderedItems, ...remainingItems.flat()];
}
