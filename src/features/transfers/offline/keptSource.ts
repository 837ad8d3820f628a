import { compact } from 'es-toolkit';
import type { Asset } from '../../../../domain/schemas/assets';
import type { Collection } from '../../../../domain/schemas/collections';
import type { Folder } from '../../../../domain/schemas/folders';
import { defineStoredFormat } from '../../../shared/device/storedFormat';
import { listNestedAssets } from '../../../sync/nestedAssets';
import { listCollectionAssets } from '../../../sync/queryRecords';
import type { ProjectRecords } from '../../../sync/state';

interface SourceDefinition {
  hasSource(project: ProjectRecords, id: string): boolean;
  listAssets(project: ProjectRecords, id: string): readonly Asset[];
}

export const SOURCE_DEFINITIONS = {
  asset: {
    hasSource: ({ assets }, id) => assets.has(id),
    listAssets: ({ assets }, id) => compact([assets.get(id)]),
  },
  folder: {
    hasSource: ({ folders }, id) => folders.has(id),
    listAssets: listNestedAssets,
  },
  collection: {
    hasSource: ({ collections }, id) => collections.has(id),
    listAssets: listCollectionAssets,
  },
} satisfies Record<string, SourceDefinition>;

export interface SourceRef {
  type: keyof typeof SOURCE_DEFINITIONS;
  id: string;
  projectId: string;
}

export type KeepableItem = Asset | Folder | Collection;

export function toSourceRef(item: KeepableItem): SourceRef {
  const { id, projectId } = item;
  if ('filter' in item) {
    return { type: 'collection', id, projectId };
  }
  return { type: 'path' in item ? 'folder' : 'asset', id, projectId };
}

/** What the user chose to keep. The kept assets are derived from the sources and the records. */
export interface KeptSource extends SourceRef {
  keptAtMs: number;
  /** False until its assets have been listed from a completely loaded project. */
  isResolved: boolean;
  /** Set while it is deleted. It stays a source, so that a restore keeps it again. */
  missingSinceMs: number | null;
}

export const KEPT_SOURCE_FORMAT = defineStoredFormat<KeptSource>([]);

export function createSource(
  { type, id, projectId }: SourceRef,
  keptAtMs: number,
): KeptSource {
  return {
    type,
    id,
    projectId,
    keptAtMs,
    isResolved: false,
    missingSinceMs: null,
  };
}
