import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {
  DownloadError,
  type HttpReply,
  type LocalFile,
  type RemoteFile,
  type SendRequest,
  type TransferOptions,
} from '../../../shared/device/files';
import { deletePath, getFileSize, resolvePath } from './directories';
import { createFileId, hasFile } from './localFiles';

const PROGRESS_OPTIONS = { interval: 250 };

async function runRequest(
  startRequest: () => StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('The request was aborted before it started');
  }
  const task = startRequest();
  const cancelTask = (): void => {
    task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    // On Android the status arrives by a separate event.
    if (!response.info().status) {
      throw new Error('The response has no HTTP status');
    }
    return response;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export async function sendFile(
  file: LocalFile,
  { url, headers, onProgress, signal }: SendRequest,
): Promise<HttpReply> {
  // blob-util sends a missing file as an empty body.
  if (!(await hasFile(file))) {
    throw new Error(`File ${file.id} does not exist`);
  }
  const body = BlobUtil.wrap(resolvePath(file.id));
  const response = await runRequest(
    () =>
      BlobUtil.fetch('PUT', url, headers, body).uploadProgress(
        PROGRESS_OPTIONS,
        sentBytes => onProgress(sentBytes),
      ),
    signal,
  );
  return { status: response.info().status, body: await response.text() };
}

async function getFreeBytes(): Promise<number> {
  const space = await BlobUtil.fs.df();
  return Number(space.free ?? space.internal_free);
}

function findContentLength(response: FetchBlobResponse): number | undefined {
  const header = Object.entries(response.info().headers ?? {}).find(
    ([name]) => name.toLowerCase() === 'content-length',
  );
  return header && Number(header[1]);
}

export async function downloadFile(
  remote: RemoteFile,
  { onProgress, signal }: TransferOptions,
): Promise<LocalFile> {
  if ((remote.sizeBytes ?? 0) > (await getFreeBytes())) {
    throw new DownloadError('deviceFull');
  }
  const id = await createFileId(remote.fileName);
  const path = resolvePath(id);
  // An unknown total is reported as -1.
  const reportProgress = (receivedBytes: number, totalBytes: number): void =>
    onProgress(receivedBytes, totalBytes < 0 ? undefined : totalBytes);
  try {
    const response = await runRequest(
      () =>
        BlobUtil.config({ path })
          // Content-Length must describe the bytes on disk, not a compressed body.
          .fetch('GET', remote.url, { 'Accept-Encoding': 'identity' })
          .progress(PROGRESS_OPTIONS, reportProgress),
      signal,
    );
    // blob-util writes an error body to `path` too.
    if (response.info().status !== 200) {
      throw new DownloadError('refused');
    }
    // iOS ignores write errors.
    const sizeBytes = await getFileSize(path);
    if (sizeBytes !== (findContentLength(response) ?? sizeBytes)) {
      throw new DownloadError('incomplete');
    }
    return { id, name: remote.fileName, sizeBytes, mime: remote.mime };
  } catch (error) {
    await deletePath(path);
    throw error;
  }
}
