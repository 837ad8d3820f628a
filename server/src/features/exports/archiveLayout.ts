import { groupBy, sortBy } from 'es-toolkit';
import { joinFileName, toPortableName } from '../../../../domain/fileNames';
import { assignAvailableNames } from '../../../../domain/names';
import type { NamedItem } from '../../../../domain/schemas/items';

export interface ArchiveItem extends NamedItem {
  parentId: string | null;
  modifiedAt: Date;
  versionId?: string;
  /** Null for a folder. */
  object: { key: string; sizeBytes: number } | null;
}

export interface ArchiveEntry extends Pick<
  ArchiveItem,
  'modifiedAt' | 'object'
> {
  path: string;
}

/** Gives each item a unique path. Items whose parent is not among `items` are at the top level. */
export function layOutArchive(items: ArchiveItem[]): ArchiveEntry[] {
  const topLevelKey = '';
  const ids = new Set(items.map(item => item.id));
  const childrenByParentId = groupBy(
    sortBy(items, ['name', 'id']).map(item => ({
      ...item,
      name: toPortableName(item.name),
    })),
    ({ parentId }) => (parentId && ids.has(parentId) ? parentId : topLevelKey),
  );
  const listEntries = (parentId: string, prefix: string): ArchiveEntry[] =>
    assignAvailableNames(
      childrenByParentId[parentId] ?? [],
      [],
      joinFileName,
    ).flatMap(({ id, name, modifiedAt, object }) => [
      { path: prefix + name, modifiedAt, object },
      ...listEntries(id, `${prefix}${name}/`),
    ]);
  return listEntries(topLevelKey, '');
}
