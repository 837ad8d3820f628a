import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import { toPortableName } from '../../../../domain/fileNames';
import type { LocalFile } from '../../../shared/device/files';
import {
  createDirectory,
  getSharedFilesPath,
  resolvePath,
  toFileUri,
} from './directories';

/** The file stays in the cache until the next launch: the receiving app may read it at any time. */
export async function shareFile(file: LocalFile): Promise<void> {
  const directory = `${getSharedFilesPath()}/${createUuid()}`;
  // The share sheet takes the name from the disk.
  const path = `${directory}/${toPortableName(file.name)}`;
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
    { name: toPortableName(file.name), parentFolder: '', mimeType: file.mime },
    'Download',
    resolvePath(file.id),
  );
}
