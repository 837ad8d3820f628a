import { sortBy } from 'es-toolkit';
import { collectPickResult } from './collectPickResult';
import type { LocalFile, LocalFolder, PickResult } from './files';

const SYSTEM_NAME_PATTERN =
  /^\.|^((eh)?thumbs\.db|desktop\.ini|\$recycle\.bin|system volume information|__macosx|icon\r|@eadir|lost\+found)$/i;

interface FileEntry {
  name: string;
  importFile(): Promise<LocalFile>;
}

export interface FolderEntry {
  name: string;
  listEntries(): Promise<TreeEntry[]>;
}

export type TreeEntry = FileEntry | FolderEntry;

/** Hidden items such as `.DS_Store`, and what operating systems leave on a card or drive. */
export function isSystemName(name: string): boolean {
  return SYSTEM_NAME_PATTERN.test(name);
}

/** Every folder at or below `roots`, parents first. What cannot be read is reported, and loses nothing else. */
export async function readFolderTrees(
  roots: FolderEntry[],
): Promise<PickResult> {
  const folders: LocalFolder[] = [];
  let problem: PickResult['problem'];
  const readFolder = async (
    folder: FolderEntry,
    parentPath: string[],
  ): Promise<void> => {
    const path = [...parentPath, folder.name];
    const listedEntries = await folder.listEntries().catch(() => {
      problem = 'unreadable';
      return [];
    });
    const entries = sortBy(
      listedEntries.filter(({ name }) => !isSystemName(name)),
      ['name'],
    );
    const picked = await collectPickResult(
      entries
        .filter(entry => 'importFile' in entry)
        .map(entry => entry.importFile()),
    );
    problem ??= picked.problem;
    folders.push({ path, files: picked.files });
    for (const child of entries.filter(entry => 'listEntries' in entry)) {
      await readFolder(child, path);
    }
  };
  for (const root of roots) {
    await readFolder(root, []);
  }
  return { files: [], folders, problem };
}
