import type { Folder } from './schemas/folders';
import { sortByName } from './sorting';

type NamedFolder = Pick<Folder, 'id' | 'name'>;

const PATH_SEPARATOR = ' / ';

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
      addChildren(id, prefix + name + PATH_SEPARATOR);
    }
  };
  if (topFolder) {
    paths.set(topFolder.id, topFolder.name);
    addChildren(topFolder.id, '');
  }
  return paths;
}

/** How many folders, from the root down, are or contain each of `folders`. */
export function countCommonAncestors(
  folders: readonly Pick<Folder, 'id' | 'path'>[],
): number {
  const [firstIds = [], ...otherIds] = folders.map(({ id, path }) => [
    ...path,
    id,
  ]);
  return firstIds.filter((id, depth) =>
    otherIds.every(ids => ids[depth] === id),
  ).length;
}

/** The path of `folder` without its first `skippedCount` ancestors. It always ends with the folder's name. */
export function formatFolderPath(
  folder: Pick<Folder, 'name' | 'path'>,
  skippedCount: number,
  findName: (folderId: string) => string | undefined,
): string {
  const names = folder.path
    .slice(skippedCount)
    .flatMap(id => findName(id) ?? []);
  return [...names, folder.name].join(PATH_SEPARATOR);
}
