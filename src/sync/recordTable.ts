import { groupToMap } from '../../domain/groupToMap';
import { ShardedMap } from './shardedMap';

const NO_ITEMS: never[] = [];

/** An immutable set of records, indexed by id and by parent. An update leaves other parents' lists identical. */
export class RecordTable<Item extends { id: string }> {
  constructor(
    /** The property that holds the id of a record's parent. */
    private readonly parentKey: string,
    private readonly itemsById = new ShardedMap<Item>(),
    private readonly itemsByParent = new ShardedMap<Item[]>(),
  ) {}

  get size(): number {
    return this.itemsById.size;
  }

  get(id: string): Item | undefined {
    return this.itemsById.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** In no particular order. */
  values(): Item[] {
    return this.itemsById.values();
  }

  /** Empty for a record with no parent. */
  getParentId(item: Item): string {
    return (item as Record<string, string | null>)[this.parentKey] ?? '';
  }

  listByParent(parentId: string): Item[] {
    return this.itemsByParent.get(parentId) ?? NO_ITEMS;
  }

  /** The records whose parent's id has this `getShardIndex`. */
  listByParentShard(shardIndex: number): Item[] {
    return this.itemsByParent.listShardValues(shardIndex).flat();
  }

  withChanges(
    changedItems: readonly Item[],
    removedIds: readonly string[] = [],
  ): RecordTable<Item> {
    const changes = new Map<string, Item | undefined>();
    changedItems.forEach(item => changes.set(item.id, item));
    removedIds.forEach(id => changes.set(id, undefined));
    return changes.size === 0
      ? this
      : new RecordTable(
          this.parentKey,
          this.itemsById.withChanges(changes),
          this.itemsByParent.withChanges(this.rebuildAffectedLists(changes)),
        );
  }

  /** A record that keeps its parent also keeps its position. */
  private rebuildAffectedLists(
    changes: ReadonlyMap<string, Item | undefined>,
  ): Map<string, Item[]> {
    const lists = new Map<string, Item[]>();
    const appendedItems: Item[] = [];
    const replaceItems = (parentId: string): Item[] =>
      this.listByParent(parentId).flatMap(item => {
        if (!changes.has(item.id)) {
          return item;
        }
        const changed = changes.get(item.id);
        return changed && this.getParentId(changed) === parentId ? changed : [];
      });

    changes.forEach((item, id) => {
      const previous = this.get(id);
      const previousParentId = previous && this.getParentId(previous);
      if (previousParentId !== undefined && !lists.has(previousParentId)) {
        lists.set(previousParentId, replaceItems(previousParentId));
      }
      if (item && this.getParentId(item) !== previousParentId) {
        appendedItems.push(item);
      }
    });
    groupToMap(appendedItems, item => this.getParentId(item)).forEach(
      (items, parentId) => {
        const list = lists.get(parentId) ?? this.listByParent(parentId);
        lists.set(parentId, list.concat(items));
      },
    );
    return lists;
  }
}
