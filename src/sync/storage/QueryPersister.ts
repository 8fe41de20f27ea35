import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { dequal } from 'dequal';

import { type AccountStorage } from './AccountStorage';
import { type ListItem, mergeShards, SHARD_COUNT, splitIntoShards } from './shards';
import { createSerialExecutor } from '../createSerialExecutor';
import { PERSISTED_QUERY } from '../queryClient';

const HEADER_PREFIX = 'query/';
const SHARD_PREFIX = 'shard/';

/** A list has `shardOrder` and separate shards. Any other data is stored in its header. */
type QueryHeader = { queryKey: QueryKey; updatedAt: number } & ({ shardOrder: number[] } | { data: unknown });

function getShardName(queryKey: QueryKey, shardIndex: number): string {
  return `${SHARD_PREFIX}${hashKey(queryKey)}/${shardIndex}`;
}

/** Copies each PERSISTED_QUERY between the query cache and the account's storage. Data never expires. */
export class QueryPersister {
  /** The shards in storage, by name. Null marks an unreadable shard, which the next write replaces. */
  private storedShards = new Map<string, ListItem[] | null>();
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: AccountStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  async restoreQueries(): Promise<void> {
    const [headers, shards] = await Promise.all([
      this.storage.readValues<QueryHeader>(HEADER_PREFIX, (header) => Array.isArray(header.queryKey)),
      this.storage.readValues<ListItem[] | null>(SHARD_PREFIX, Array.isArray),
    ]);
    this.storedShards = shards.values;
    shards.unreadableNames.forEach((name) => this.storedShards.set(name, null));
    for (const header of headers.values.values()) {
      this.queryClient.setQueryDefaults(header.queryKey, { gcTime: PERSISTED_QUERY.gcTime });
      this.queryClient.setQueryData(header.queryKey, this.getData(header), { updatedAt: header.updatedAt });
    }
    await this.queryClient.invalidateQueries();
  }

  /** Writes each persisted query whenever it receives data. Returns the unsubscribe function. */
  subscribeToQueries(): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.isPersisted) {
        this.runSerially(() => this.writeQuery(event.query.queryKey)).catch(this.onError);
      }
    });
  }

  /** Resolves once each write so far has succeeded or was reported to `onError`. */
  waitForWrites(): Promise<void> {
    return this.runSerially(async () => undefined);
  }

  private getData(header: QueryHeader): unknown {
    if ('data' in header) return header.data;
    const shards = Array.from(
      { length: SHARD_COUNT },
      (_, shardIndex) => this.storedShards.get(getShardName(header.queryKey, shardIndex)) ?? [],
    );
    return mergeShards({ shards, shardOrder: header.shardOrder });
  }

  private async writeQuery(queryKey: QueryKey): Promise<void> {
    const state = this.queryClient.getQueryState(queryKey);
    if (state?.data === undefined) return;
    const { data, dataUpdatedAt: updatedAt } = state;
    if (!Array.isArray(data)) return this.writeHeader({ queryKey, updatedAt, data });
    const { shards, shardOrder } = splitIntoShards(data);
    // One shard is encoded at a time, so that a long list does not block rendering.
    for (const [shardIndex, items] of shards.entries()) {
      await this.writeShard(getShardName(queryKey, shardIndex), items);
    }
    return this.writeHeader({ queryKey, updatedAt, shardOrder });
  }

  private writeHeader(header: QueryHeader): Promise<void> {
    return this.storage.writeValue(HEADER_PREFIX + hashKey(header.queryKey), header);
  }

  private async writeShard(name: string, items: ListItem[]): Promise<void> {
    const storedItems = this.storedShards.has(name) ? this.storedShards.get(name) : [];
    if (dequal(storedItems, items)) return;
    await (items.length > 0 ? this.storage.writeValue(name, items) : this.storage.deleteValue(name));
    this.storedShards.set(name, items);
  }
}
