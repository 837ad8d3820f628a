import { sha256 } from 'hash-wasm';
import { v4 as createUuid } from 'uuid';
import { DEFAULT_MIME, type LocalFile } from '../../../shared/device/files';
import { blobDatabase, restoreBlob, writeBlob } from './blobDatabase';

const DURABLE_PREFIX = 'durable/';

// A picked File is a reference to the disk, so this map holds no bytes.
const pageBlobs = new Map<string, Blob>();

export function registerBlob(blob: Blob, name: string): LocalFile {
  const id = createUuid();
  pageBlobs.set(id, blob);
  return { id, name, sizeBytes: blob.size, mime: blob.type || DEFAULT_MIME };
}

/** Whether the page holds a picked file, which a reload would lose. */
export function hasPickedFiles(): boolean {
  return [...pageBlobs.values()].some(blob => blob instanceof File);
}

/** Copies `file` into IndexedDB. */
export async function registerDurableFile(file: File): Promise<LocalFile> {
  const id = DURABLE_PREFIX + createUuid();
  const mime = file.type || DEFAULT_MIME;
  const copy = new Blob([await file.arrayBuffer()], { type: mime });
  await writeBlob(copy, value =>
    blobDatabase.runWrite('files', store => store.put(value, id)),
  );
  return { id, name: file.name, sizeBytes: copy.size, mime };
}

async function findBlob({ id }: LocalFile): Promise<Blob | undefined> {
  if (!id.startsWith(DURABLE_PREFIX)) {
    return pageBlobs.get(id);
  }
  const value = await blobDatabase.runRead('files', store => store.get(id));
  return value && restoreBlob(value);
}

export async function getBlob(file: LocalFile): Promise<Blob> {
  const blob = await findBlob(file);
  if (!blob) {
    throw new Error(`No blob is registered for file id ${file.id}`);
  }
  return blob;
}

export async function hasFile(file: LocalFile): Promise<boolean> {
  return (await findBlob(file)) !== undefined;
}

export async function releaseFile({ id }: LocalFile): Promise<void> {
  pageBlobs.delete(id);
  if (id.startsWith(DURABLE_PREFIX)) {
    await blobDatabase
      .runWrite('files', store => store.delete(id))
      .catch(() => {});
  }
}

export async function sliceFile(
  file: LocalFile,
  offset: number,
  length: number,
): Promise<LocalFile> {
  const blob = await getBlob(file);
  return registerBlob(blob.slice(offset, offset + length), file.name);
}

// Web Crypto is missing on pages served over plain HTTP.
export async function hashFile(file: LocalFile): Promise<string> {
  const blob = await getBlob(file);
  return sha256(new Uint8Array(await blob.arrayBuffer()));
}

export function hashText(text: string): Promise<string> {
  return sha256(text);
}
