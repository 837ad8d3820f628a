const SHARD_COUNT = 128;

/** Spreads UUIDs evenly by their last byte. The cache's partitions depend on this function. */
export function getShardIndex(key: string): number {
  return parseInt(key.slice(-2), 16) % SHARD_COUNT || 0;
}

/**
 * An immutable map whose updates copy only the shards that they touch. Its shards are native maps,
 * because a hash trie written in JavaScript is slow to fill on an interpreter such as Hermes.
 */
export class ShardedMap<Value> {
  constructor(
    private readonly shards: readonly ReadonlyMap<string, Value>[] = Array(
      SHARD_COUNT,
    ).fill(new Map()),
  ) {}

  get size(): number {
    return this.shards.reduce((total, shard) => total + shard.size, 0);
  }

  get(key: string): Value | undefined {
    return this.shards[getShardIndex(key)]?.get(key);
  }

  values(): Value[] {
    return this.shards.flatMap(shard => [...shard.values()]);
  }

  listShardValues(shardIndex: number): Value[] {
    return [...(this.shards[shardIndex]?.values() ?? [])];
  }

  /** An undefined value in `changes` removes its key. */
  withChanges(
    changes: ReadonlyMap<string, Value | undefined>,
  ): ShardedMap<Value> {
    const copies: Map<string, Value>[] = Array(SHARD_COUNT);
    changes.forEach((value, key) => {
      const index = getShardIndex(key);
      const shard = (copies[index] ??= new Map(this.shards[index]));
      if (value === undefined) {
        shard.delete(key);
      } else {
        shard.set(key, value);
      }
    });
    return new ShardedMap(
      this.shards.map((shard, index) => copies[index] ?? shard),
    );
  }
}
