import { randomUUID } from 'node:crypto';
import { computeDigest } from '../../../dev/uploadFile';
import { DownloadError } from '../../../src/shared/device/files';

/** The device's file services in memory, over real HTTP. The `intercept…` hooks fail or hold a transfer on cue. */
export function createMemoryFiles(network) {
  const bytesById = new Map<string, Buffer>();
  const mediaBytesByKey = new Map<string, Buffer>();
  const describeMedia = key => ({
    key,
    uri: `memory:${key}`,
    sizeBytes: mediaBytesByKey.get(key).length,
  });
  const sendRequest = (url, options) =>
    network.isOffline
      ? Promise.reject(new Error('Network Error'))
      : fetch(url, options);

  const files = {
    bytesById,
    mediaBytesByKey,
    /** The chunk index of each request, in order. */
    sentChunks: [] as number[],
    /** A result replaces the server's reply. */
    interceptSend: null,
    interceptDownload: null,
    addFile(name, bytes) {
      const id = randomUUID();
      bytesById.set(id, bytes);
      return {
        id,
        name,
        sizeBytes: bytes.length,
        mime: 'application/octet-stream',
      };
    },
    hasFile: async ({ id }) => bytesById.has(id),
    /** As on a phone, a retained file has another id. */
    retainFile: async file => {
      const id = file.id.replace(/^(retained\/)?/, 'retained/');
      if (!bytesById.has(id) && bytesById.has(file.id)) {
        bytesById.set(id, bytesById.get(file.id));
        bytesById.delete(file.id);
      }
      return { ...file, id };
    },
    releaseFile: async ({ id }) => {
      bytesById.delete(id);
    },
    sliceFile: async ({ id, name }, offset, length) =>
      files.addFile(name, bytesById.get(id).subarray(offset, offset + length)),
    hashFile: async ({ id }) => computeDigest(bytesById.get(id)),
    hashText: async text => computeDigest(text),
    getPreviewUri: async () => null,
    async sendFile({ id }, request) {
      const { url, headers, signal } = request;
      const chunkIndex = Number(url.split('/').at(-1));
      files.sentChunks.push(chunkIndex);
      const interceptedReply = await files.interceptSend?.({
        ...request,
        chunkIndex,
      });
      if (interceptedReply) {
        return interceptedReply;
      }
      const response = await sendRequest(url, {
        method: 'PUT',
        headers,
        signal,
        body: bytesById.get(id),
      });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, fileName }, options) {
      await files.interceptDownload?.({ url, ...options });
      const response = await sendRequest(url, { signal: options.signal });
      if (response.status !== 200) {
        throw new DownloadError('refused');
      }
      return files.addFile(fileName, Buffer.from(await response.arrayBuffer()));
    },
    mediaStore: {
      listMedia: async () => [...mediaBytesByKey.keys()].map(describeMedia),
      storeMedia: async (_scope, key, { id }) => {
        mediaBytesByKey.set(key, bytesById.get(id));
        return describeMedia(key);
      },
      deleteMedia: async (_scope, { key }) => {
        mediaBytesByKey.delete(key);
      },
    },
  };
  return files;
}

/** A transfer that makes no progress until it is aborted. */
export function hangUntilAborted({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', reject),
  );
}
