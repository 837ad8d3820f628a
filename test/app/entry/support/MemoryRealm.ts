const QUERIES = {
  'scope == $0': (record, scope) => record.scope === scope,
  'scope BEGINSWITH $0': (record, prefix) => record.scope.startsWith(prefix),
};

/** The calls that the app makes on Realm, whose engine is native. */
export class MemoryRealm {
  static Object = class {};
  static UpdateMode = { Modified: 'modified' };
  /** What a new instance opens. Replace it for a new installation. */
  static storedRecords = new Map();

  private readonly records = MemoryRealm.storedRecords;

  write(transaction) {
    return transaction();
  }

  create(_type, record) {
    this.records.set(record.id, record);
  }

  delete(records) {
    records.forEach(({ id }) => this.records.delete(id));
  }

  objectForPrimaryKey(_type, id) {
    return this.records.get(id) ?? null;
  }

  objects() {
    return {
      filtered: (query, argument) =>
        [...this.records.values()].filter(record =>
          QUERIES[query](record, argument),
        ),
    };
  }
}
