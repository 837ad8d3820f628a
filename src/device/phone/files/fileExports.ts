import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import { splitExtension } from '../../../../domain/names';
import type { LocalFile } from '../../../shared/device/files';
import {
  createDirectory,
  getSharedFilesPath,
  resolvePath,
  toFileUri,
} from './directories';

const MAX_FILE_NAME_BYTES = 255;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** An asset's name may have 120 characters, which in some scripts is more than a file system takes. */
function shortenFileName(name: string): string {
  const { stem, extension } = splitExtension(name.replaceAll('/', '-'));
  const characters = [...stem];
  while (
    countUtf8Bytes(characters.join('') + extension) > MAX_FILE_NAME_BYTES
  ) {
    characters.pop();
  }
  return characters.join('') + extension;
}

/** The file stays in the cache until the next launch: the receiving app may read it at any time. */
export async function shareFile(file: LocalFile): Promise<void> {
  const directory = `${getSharedFilesPath()}/${createUuid()}`;
  // The share sheet takes the name from the disk.
  const path = `${directory}/${shortenFileName(file.name)}`;
  await createDirectory(directory);
  await BlobUtil.fs.mv(resolvePath(file.id), path);
  await Share.open({
    url: toFileUri(path),
    type: file.mime,
    failOnCancel: false,
  });
}

export async function saveFile(file: LocalFile): Promise<void> {
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: shortenFileName(file.name), parentFolder: '', mimeType: file.mime },
    'Download',
    resolvePath(file.id),
  );
}
