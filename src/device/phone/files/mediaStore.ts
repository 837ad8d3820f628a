import BlobUtil from 'react-native-blob-util';
import type { MediaStore } from '../../../shared/device/files';
import {
  deletePath,
  OFFLINE_DIRECTORY,
  prepareDirectory,
  resolvePath,
  toFileUri,
  toPath,
} from './directories';

/** The slash after the media id becomes one underscore, and any later slash two. */
function toFileName(key: string): string {
  return key.replace('/', '_').replaceAll('/', '__');
}

function toMediaKey(fileName: string): string {
  return fileName.replace('_', '/').replaceAll('__', '/');
}

async function prepareScopePath(scope: string): Promise<string> {
  // Players parse a path as a URL, so it must need no escaping.
  const directory = `${OFFLINE_DIRECTORY}/${scope.replace(/[^\w-]/g, '-')}`;
  await prepareDirectory(directory);
  return resolvePath(directory);
}

export const mediaStore: MediaStore = {
  listMedia: async scope => {
    const scopePath = await prepareScopePath(scope);
    const entries = await BlobUtil.fs.lstat(scopePath);
    return entries.map(({ filename, size }) => ({
      key: toMediaKey(filename),
      uri: toFileUri(`${scopePath}/${filename}`),
      // Unlike `stat`, `lstat` gives the size as a string.
      sizeBytes: Number(size),
    }));
  },

  storeMedia: async (scope, key, file) => {
    const path = `${await prepareScopePath(scope)}/${toFileName(key)}`;
    // On iOS `mv` fails if the target exists.
    await deletePath(path);
    await BlobUtil.fs.mv(resolvePath(file.id), path);
    return { key, uri: toFileUri(path), sizeBytes: file.sizeBytes };
  },

  deleteMedia: (_scope, { uri }) => deletePath(toPath(uri)),
};
