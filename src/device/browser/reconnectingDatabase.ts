import { noop } from 'es-toolkit';
import {
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPObjectStore,
  type StoreNames,
} from 'idb';

/** The requests of one transaction, which must be safe to repeat. */
type Operation<
  Schema,
  Name extends StoreNames<Schema>,
  Mode extends IDBTransactionMode,
  Result,
> = (store: IDBPObjectStore<Schema, [Name], Name, Mode>) => Promise<Result>;

/**
 * Safari drops the IndexedDB connections of a background tab, not always with a `close` event.
 * A failed operation therefore runs once more, on a new connection.
 */
export class ReconnectingDatabase<Schema extends DBSchema> {
  private connection: Promise<IDBPDatabase<Schema>> | undefined;
  private lastWrite = Promise.resolve();

  constructor(
    private readonly name: string,
    private readonly storeNames: StoreNames<Schema>[],
  ) {}

  /** Starts after the writes that were requested before it. */
  runRead<Name extends StoreNames<Schema>, Result>(
    storeName: Name,
    operation: Operation<Schema, Name, 'readonly', Result>,
  ): Promise<Result> {
    return this.runAfterWrites(() =>
      this.runTransaction(storeName, 'readonly', operation),
    );
  }

  /** Writes run one at a time, so that a retry cannot overwrite a later write. */
  runWrite<Name extends StoreNames<Schema>>(
    storeName: Name,
    operation: Operation<Schema, Name, 'readwrite', unknown>,
  ): Promise<void> {
    const write = this.runAfterWrites(() =>
      this.runTransaction(storeName, 'readwrite', operation),
    ).then(noop);
    this.lastWrite = write.catch(noop);
    return write;
  }

  openConnection(): Promise<IDBPDatabase<Schema>> {
    this.connection ??= openDB<Schema>(this.name, 1, {
      upgrade: database =>
        this.storeNames.forEach(name => database.createObjectStore(name)),
    });
    return this.connection;
  }

  private runAfterWrites<Result>(
    runAttempt: () => Promise<Result>,
  ): Promise<Result> {
    return this.lastWrite.then(runAttempt).catch(runAttempt);
  }

  private async runTransaction<
    Name extends StoreNames<Schema>,
    Mode extends IDBTransactionMode,
    Result,
  >(
    storeName: Name,
    mode: Mode,
    operation: Operation<Schema, Name, Mode, Result>,
  ): Promise<Result> {
    const connection = this.openConnection();
    try {
      const { store, done } = (await connection).transaction(storeName, mode);
      const [result] = await Promise.all([operation(store), done]);
      return result;
    } catch (error) {
      // A concurrent read may already have replaced it.
      if (this.connection === connection) {
        this.connection = undefined;
        connection.then(database => database.close(), noop);
      }
      throw error;
    }
  }
}
