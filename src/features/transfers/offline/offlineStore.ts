import { partition } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StoredMedia } from '../../../shared/device/files';
import type { RecordStore } from '../../../shared/device/recordStore';
import {
  indexMedia,
  KEPT_ASSET_FORMAT,
  type KeptAsset,
  type MediaByKey,
} from './keptAsset';
import {
  createSource,
  KEPT_SOURCE_FORMAT,
  type KeptSource,
} from './keptSource';

// Sources and assets share a scope, so that one atomic write changes both.
const SCOPE = 'keptAssets';
const SOURCE_KEY_PREFIX = 'source/';

export interface OfflineState {
  isLoaded: boolean;
  sources: ReadonlyMap<string, KeptSource>;
  keptAssets: ReadonlyMap<string, KeptAsset>;
  media: MediaByKey;
  activeDownload: {
    assetId: string;
    receivedBytes: number;
    totalBytes: number;
  } | null;
  /** Why a download failed, by asset id. */
  errors: Readonly<Record<string, string>>;
}

/** New values by id. Null removes the entry. */
export type Changes<Value> = Map<string, Value | null>;

export interface OfflineChanges {
  sources: Changes<KeptSource>;
  keptAssets: Changes<KeptAsset>;
}

export function applyChanges<Value>(
  entries: ReadonlyMap<string, Value>,
  changes: Changes<Value>,
): ReadonlyMap<string, Value> {
  if (changes.size === 0) {
    return entries;
  }
  const result = new Map(entries);
  changes.forEach((value, id) =>
    value ? result.set(id, value) : result.delete(id),
  );
  return result;
}

/** The offline library's state in memory, and its copy in the device's record store. */
export class OfflineStore {
  readonly state = createStore<OfflineState>(() => ({
    isLoaded: false,
    sources: new Map(),
    keptAssets: new Map(),
    media: new Map(),
    activeDownload: null,
    errors: {},
  }));

  constructor(private readonly records: RecordStore) {}

  async loadState(media: StoredMedia[]): Promise<void> {
    const [sourceRecords, assetRecords] = partition(
      await this.records.readScope(SCOPE),
      ({ key }) => key.startsWith(SOURCE_KEY_PREFIX),
    );
    const sources = sourceRecords.map(({ value }) =>
      KEPT_SOURCE_FORMAT.deserializeValue(value),
    );
    const keptAssets = assetRecords.map(({ value }) =>
      KEPT_ASSET_FORMAT.deserializeValue(value),
    );
    this.state.setState({
      isLoaded: true,
      sources: new Map(sources.map(source => [source.id, source])),
      keptAssets: new Map(keptAssets.map(kept => [kept.assetId, kept])),
      media: indexMedia(media),
    });
    if (sources.length === 0) {
      // After a failed write, the next start migrates again.
      await this.migrateToSources(keptAssets).catch(() => {});
    }
  }

  async saveChanges({ sources, keptAssets }: OfflineChanges): Promise<void> {
    const entries = [
      ...[...sources].map(([id, source]) => ({
        key: SOURCE_KEY_PREFIX + id,
        value: source && KEPT_SOURCE_FORMAT.serializeValue(source),
      })),
      ...[...keptAssets].map(([key, kept]) => ({
        key,
        value: kept && KEPT_ASSET_FORMAT.serializeValue(kept),
      })),
    ];
    if (entries.length === 0) {
      return;
    }
    this.state.setState(previous => ({
      sources: applyChanges(previous.sources, sources),
      keptAssets: applyChanges(previous.keptAssets, keptAssets),
    }));
    await this.records.writeBatch(SCOPE, {
      put: entries.flatMap(({ key, value }) => (value ? { key, value } : [])),
      remove: entries.flatMap(({ key, value }) => (value ? [] : key)),
    });
  }

  /** Format 1 stored no sources: each kept asset was its own. */
  private migrateToSources(keptAssets: KeptAsset[]): Promise<void> {
    const sources = new Map(
      keptAssets.map(({ assetId: id, projectId, keptAtMs }) => [
        id,
        createSource({ type: 'asset', id, projectId }, keptAtMs),
      ]),
    );
    return this.saveChanges({ sources, keptAssets: new Map() });
  }
}
