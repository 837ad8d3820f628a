import { useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { createRequiredContext } from '../createRequiredContext';
import type { PreferenceStorage } from '../device/keyValueStores';

/** `schema` must accept any input, as `.catch(defaultValue)` does; an unset key parses as null. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** The device's preferences as JSON strings, loaded once so that reads are synchronous. */
export class PreferenceStore {
  readonly store = createStore<Record<string, string | null>>(() => ({}));

  constructor(private readonly storage: PreferenceStorage) {}

  async loadValues(): Promise<void> {
    this.store.setState(await this.storage.readAll());
  }

  readValue<Value>({ key, schema }: Preference<Value>): Value {
    return parseStoredValue(schema, this.store.getState()[key]);
  }

  /** Null removes the key. */
  writeValue(key: string, value: unknown): Promise<void> {
    const json = value === null ? null : JSON.stringify(value);
    this.store.setState({ [key]: json });
    return this.storage.writeValue(key, json);
  }

  /** The storage scopes under `parentScope` that have a preference whose key ends in `keySuffix`. */
  listScopes(parentScope: string, keySuffix: string): string[] {
    return Object.keys(this.store.getState())
      .filter(key => key.startsWith(parentScope) && key.endsWith(keySuffix))
      .map(key => key.slice(0, -keySuffix.length));
  }

  async removeByPrefix(prefix: string): Promise<void> {
    const keys = Object.keys(this.store.getState()).filter(key =>
      key.startsWith(prefix),
    );
    await Promise.all(keys.map(key => this.writeValue(key, null)));
  }
}

function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  json: string | null | undefined,
): Value {
  return schema.parse(JSON.parse(json ?? 'null'));
}

export const [PreferenceContext, usePreferenceStore] =
  createRequiredContext<PreferenceStore>('PreferenceContext');

export function usePreference<Value>({
  key,
  schema,
}: Preference<Value>): [Value, (value: Value) => void] {
  const preferences = usePreferenceStore();
  const json = useStore(preferences.store, values => values[key]);
  const value = useMemo(() => parseStoredValue(schema, json), [schema, json]);
  return [value, nextValue => preferences.writeValue(key, nextValue)];
}
