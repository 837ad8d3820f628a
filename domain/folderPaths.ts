import type { Folder } from './schemas/folders';
import { sortByName } from './sorting';

type NamedFolder = Pick<Folder, 'id' | 'name'>;

/**
 * The folders that a query looks in, by id, in the order of the tree. Each has its path from the
 * query's folder, such as "Day 1 / A cam"; that folder itself has its name.
 */
export type FolderPaths = ReadonlyMap<string, string>;

/** Empty when `topFolder` has been deleted. */
export function buildFolderPaths(
  topFolder: NamedFolder | undefined,
  listChildren: (folderId: string) => readonly NamedFolder[],
): FolderPaths {
  const paths = new Map<string, string>();
  const addChildren = (parentId: string, prefix: string): void => {
    for (const { id, name } of sortByName(listChildren(parentId))) {
      paths.set(id, prefix + name);
      addChildren(id, `${prefix}${name} / `);
    }
  };
  if (topFolder) {
    paths.set(topFolder.id, topFolder.name);
    addChildren(topFolder.id, '');
  }
  return paths;
}
