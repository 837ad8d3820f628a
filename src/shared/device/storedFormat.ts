/** A stored value in a format whose type no longer exists. */
export type StoredObject = Record<string, unknown>;

export type Migration = (stored: StoredObject) => StoredObject;

interface StoredFormat<Value> {
  serializeValue(value: Value): string;
  deserializeValue(text: string): Value;
}

/** A value without `formatVersion` is in this format. */
export const FIRST_FORMAT_VERSION = 1;

/** `migrations[n]` converts format n + 1 to n + 2. */
export function applyMigrations<Value>(
  stored: StoredObject,
  formatVersion: number,
  migrations: Migration[],
): Value {
  return migrations
    .slice(formatVersion - FIRST_FORMAT_VERSION)
    .reduce((current, migrate) => migrate(current), stored) as Value;
}

/** The JSON of one kind of stored value. Add a migration for each change to a released shape. */
export function defineStoredFormat<Value extends object>(
  migrations: Migration[],
): StoredFormat<Value> {
  const currentVersion = FIRST_FORMAT_VERSION + migrations.length;
  return {
    serializeValue: value =>
      JSON.stringify({ formatVersion: currentVersion, ...value }),
    deserializeValue: text => {
      const { formatVersion = FIRST_FORMAT_VERSION, ...stored } =
        JSON.parse(text);
      return applyMigrations(stored, formatVersion, migrations);
    },
  };
}
