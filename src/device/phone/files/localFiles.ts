import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { splitExtension } from '../../../../domain/names';
import type { LocalFile } from '../../../shared/device/files';
import {
  deletePath,
  getFileSize,
  prepareDirectory,
  resolvePath,
  RETAINED_DIRECTORY,
  TEMPORARY_DIRECTORY,
  toFileUri,
} from './directories';

/** A file's id is its relative path. It is ASCII, because iOS parses a request body's path as a URL. */
export async function createFileId(fileName = ''): Promise<string> {
  await prepareDirectory(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${createUuid()}${splitExtension(fileName).extension}`;
}

/** Moves a picker's copy out of the directories that the system may purge. */
export async function importFile(
  sourcePath: string,
  description: Omit<LocalFile, 'id' | 'sizeBytes'>,
): Promise<LocalFile> {
  // Rejects for the missing file that a failed iCloud fetch leaves.
  const sizeBytes = await getFileSize(sourcePath);
  const id = await createFileId(description.name);
  await BlobUtil.fs.mv(sourcePath, resolvePath(id));
  return { ...description, id, sizeBytes };
}

export function hasFile(file: LocalFile): Promise<boolean> {
  return BlobUtil.fs.exists(resolvePath(file.id));
}

export async function retainFile(file: LocalFile): Promise<LocalFile> {
  const id = file.id.replace(TEMPORARY_DIRECTORY, RETAINED_DIRECTORY);
  const retained = { ...file, id };
  if (!(await hasFile(retained))) {
    await prepareDirectory(RETAINED_DIRECTORY);
    await BlobUtil.fs.mv(resolvePath(file.id), resolvePath(id));
  }
  return retained;
}

export function releaseFile(file: LocalFile): Promise<void> {
  return deletePath(resolvePath(file.id));
}

export async function sliceFile(
  file: LocalFile,
  offset: number,
  length: number,
): Promise<LocalFile> {
  const slice = { ...file, id: await createFileId(), sizeBytes: length };
  const slicePath = resolvePath(slice.id);
  try {
    await BlobUtil.fs.slice(
      resolvePath(file.id),
      slicePath,
      offset,
      offset + length,
    );
    // iOS ignores write errors, so a full disk gives a short slice.
    const writtenBytes = await getFileSize(slicePath);
    if (writtenBytes !== length) {
      throw new Error(`Slice has ${writtenBytes} bytes, expected ${length}`);
    }
    return slice;
  } catch (error) {
    await releaseFile(slice);
    throw error;
  }
}

export function hashFile(file: LocalFile): Promise<string> {
  return BlobUtil.fs.hash(resolvePath(file.id), 'sha256');
}

export async function hashText(text: string): Promise<string> {
  const path = resolvePath(await createFileId());
  try {
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    return await BlobUtil.fs.hash(path, 'sha256');
  } finally {
    await deletePath(path);
  }
}

export async function getPreviewUri({
  id,
  mime,
}: LocalFile): Promise<string | null> {
  // Android's image loader also decodes a frame of a local video.
  const isDecodable =
    mime.startsWith('image/') ||
    (Platform.OS === 'android' && mime.startsWith('video/'));
  return isDecodable ? toFileUri(resolvePath(id)) : null;
}
