import { once } from 'es-toolkit';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Emptied once per launch, before its first use. */
export const TEMPORARY_DIRECTORY = 'temporary';
export const RETAINED_DIRECTORY = 'retained';
export const OFFLINE_DIRECTORY = 'offline';

function getRootPath(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/transfers`;
}

/** Stored paths are relative, because iOS moves the app's container on an update. */
export function resolvePath(relativePath: string): string {
  return `${getRootPath()}/${relativePath}`;
}

/** Android can share files only from the cache directory. */
export function getSharedFilesPath(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** blob-util neither strips the scheme on iOS nor decodes on either platform. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Deletes a file or a directory tree. Never rejects. */
export function deletePath(path: string): Promise<void> {
  return BlobUtil.fs.unlink(path).catch(() => {});
}

export async function createDirectory(path: string): Promise<void> {
  await BlobUtil.fs.mkdir(path).catch((error: { code?: string }) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
}

export async function getFileSize(path: string): Promise<number> {
  return (await BlobUtil.fs.stat(path)).size;
}

const deleteLeftovers = once(() =>
  Promise.all([
    deletePath(resolvePath(TEMPORARY_DIRECTORY)),
    deletePath(getSharedFilesPath()),
  ]),
);

const directoryPreparations = new Map<string, Promise<void>>();

async function createPrivateDirectory(relativePath: string): Promise<void> {
  await deleteLeftovers();
  await createDirectory(resolvePath(relativePath));
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getRootPath());
  }
}

/** Creates one of the app's directories, once per launch unless it fails. */
export function prepareDirectory(relativePath: string): Promise<void> {
  const preparation =
    directoryPreparations.get(relativePath) ??
    createPrivateDirectory(relativePath).catch(error => {
      directoryPreparations.delete(relativePath);
      throw error;
    });
  directoryPreparations.set(relativePath, preparation);
  return preparation;
}
