import { identity } from 'es-toolkit';
import type { Asset } from '../../domain/schemas/assets';
import type { ProjectRecords } from './state';

export type ChildSorter = <Item extends { id: string; name: string }>(
  items: Item[],
) => Item[];

/** The assets at any depth of a folder, those of its subfolders first. */
export function listNestedAssets(
  tables: Pick<ProjectRecords, 'folders' | 'assets'>,
  folderId: string,
  sortChildren: ChildSorter = identity,
): Asset[] {
  return sortChildren(tables.folders.listByParent(folderId))
    .flatMap(({ id }) => listNestedAssets(tables, id, sortChildren))
    .concat(sortChildren(tables.assets.listByParent(folderId)));
}
