import {
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  DEFAULT_MIME,
  type LocalFile,
  type PickResult,
} from '../../../shared/device/files';
import {
  readFolderTrees,
  type FolderEntry,
  type TreeEntry,
} from '../../../shared/device/folderTree';
import { getFileSize, resolvePath, toPath } from './directories';
import { describePickError } from './filePicker';
import { createFileId } from './localFiles';

const ICLOUD_PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

// The picker's `keepLocalCopy` moves its source, which here is the user's own file.
async function copyFile(sourcePath: string, name: string): Promise<LocalFile> {
  const id = await createFileId(name);
  await BlobUtil.fs.cp(sourcePath, resolvePath(id));
  return {
    id,
    name,
    sizeBytes: await getFileSize(resolvePath(id)),
    mime: DEFAULT_MIME,
  };
}

async function describeEntry(
  parentPath: string,
  listedName: string,
): Promise<TreeEntry> {
  // Under its real name, a file that is only in iCloud counts as unreadable instead of hidden.
  const name = listedName.replace(ICLOUD_PLACEHOLDER_PATTERN, '$1');
  const path = `${parentPath}/${name}`;
  return (await BlobUtil.fs.isDir(path))
    ? describeFolder(path)
    : { name, importFile: () => copyFile(path, name) };
}

function describeFolder(path: string): FolderEntry {
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    listEntries: async () =>
      Promise.all(
        (await BlobUtil.fs.ls(path)).map(name => describeEntry(path, name)),
      ),
  };
}

/** For iOS only: Android's picker returns a `content://` tree, which blob-util cannot list. */
export async function pickFolder(): Promise<PickResult> {
  try {
    const { uri } = await pickDirectory();
    const root = describeFolder(toPath(uri).replace(/\/$/, ''));
    return await readFolderTrees([root]).finally(() =>
      releaseSecureAccess([uri]),
    );
  } catch (error) {
    return describePickError(error);
  }
}
