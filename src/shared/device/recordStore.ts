export interface StoredRecord {
  key: string;
  value: string;
}

export interface RecordBatch {
  /** Skips the whole batch unless this record is stored with exactly this value. */
  precondition?: StoredRecord;
  /** Empties the scope before the other changes. */
  clear?: boolean;
  put?: StoredRecord[];
  remove?: string[];
}

/** Durable storage for cached records and queues. A scope is a path such as `account/queue`. */
export interface RecordStore {
  /** In no particular order. */
  readScope(scope: string): Promise<StoredRecord[]>;
  /** In the order of `keys`, with undefined for a missing key. */
  readValues(scope: string, keys: string[]): Promise<(string | undefined)[]>;
  /** Atomic. Batches apply in the order of the calls. */
  writeBatch(scope: string, batch: RecordBatch): Promise<void>;
  /** Empties every scope that starts with `prefix`. */
  clearScopes(prefix: string): Promise<void>;
}

export function buildPrimaryKey(scope: string, key: string): string {
  return `${scope}\n${key}`;
}
