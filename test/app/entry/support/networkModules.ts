import { DeviceEventEmitter, Platform } from 'react-native';

// The native modules under XMLHttpRequest, WebSocket and blob-util's transfers, on the host's network.

const { hostNetwork } = global;
const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);

async function performRequest(
  id,
  { method, url, headers, data, responseType },
) {
  try {
    const response = await hostNetwork.fetch(url, {
      method,
      headers,
      body: data?.string,
    });
    const text = Buffer.from(await response.arrayBuffer()).toString(
      responseType === 'base64' ? 'base64' : 'utf8',
    );
    emitEvent('didReceiveNetworkResponse', [
      id,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    emitEvent('didReceiveNetworkData', [id, text]);
    emitEvent('didCompleteNetworkResponse', [id, null, false]);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', [id, error.message, false]);
  }
}

let lastRequestId = 0;

export const networkingModule = {
  sendRequest: Platform.select({
    ios: (request, reportId) => {
      lastRequestId += 1;
      reportId(lastRequestId);
      performRequest(lastRequestId, request);
    },
    android: (method, url, id, headers, data, responseType) => {
      performRequest(id, { method, url, headers, data, responseType });
    },
  }),
};

/** blob-util's `fetchBlob`, which sends a file from `disk` or downloads one to it. */
export function createFileTransfer(disk) {
  return async (options, _taskId, method, url, headers, body, callback) => {
    try {
      const response = await hostNetwork.fetch(url, {
        method,
        headers,
        body: disk.get(body?.replace('ReactNativeBlobUtil-file://', '')),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (options.path) {
        disk.set(options.path, bytes);
      }
      callback(null, 'utf8', options.path ?? String(bytes), {
        status: response.status,
      });
    } catch (error) {
      callback(error.message);
    }
  };
}

const sockets = new Map();

export const webSocketModule = {
  connect(url, _protocols, _options, id) {
    const socket = new hostNetwork.WebSocket(url)
      .on('open', () => emitEvent('websocketOpen', { id, protocol: '' }))
      .on('message', data =>
        emitEvent('websocketMessage', { id, type: 'text', data: String(data) }),
      )
      .on('error', ({ message }) =>
        emitEvent('websocketFailed', { id, message }),
      )
      .on('close', code =>
        emitEvent('websocketClosed', { id, code, reason: '' }),
      );
    sockets.set(id, socket);
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (code, reason, id) => sockets.get(id).close(code, reason),
};
