import axios from 'axios';
import {
  DownloadError,
  type HttpReply,
  type LocalFile,
  type RemoteFile,
  type SendRequest,
  type TransferOptions,
} from '../../../shared/device/files';
import { getBlob, registerBlob } from './fileRegistry';

const MAX_BUFFERED_EXPORT_BYTES = 64 * 1024 * 1024;
// The browser reads the URL only after the user has answered its "Save as" dialog.
const SAVE_URL_LIFETIME_MS = 120_000;

export async function sendFile(
  file: LocalFile,
  { url, headers, onProgress, signal }: SendRequest,
): Promise<HttpReply> {
  const { status, data } = await axios.put<string>(url, await getBlob(file), {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
  return { status, body: data };
}

export async function downloadFile(
  { url, fileName }: RemoteFile,
  { onProgress, signal }: TransferOptions,
): Promise<LocalFile> {
  const { status, data } = await axios.get<Blob>(url, {
    signal,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total),
  });
  if (status !== 200) {
    throw new DownloadError('refused');
  }
  return registerBlob(data, fileName);
}

function clickDownloadLink(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** The browser's download manager streams to disk, with its own progress and Cancel. */
export function delegateDownload({
  url,
  fileName,
  sizeBytes,
}: RemoteFile): boolean {
  if (sizeBytes !== null && sizeBytes <= MAX_BUFFERED_EXPORT_BYTES) {
    return false;
  }
  clickDownloadLink(url, fileName);
  return true;
}

export async function saveFile(file: LocalFile): Promise<void> {
  const url = URL.createObjectURL(await getBlob(file));
  clickDownloadLink(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), SAVE_URL_LIFETIME_MS);
}
