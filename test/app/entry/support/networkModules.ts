import { DeviceEventEmitter, Platform } from 'react-native';

// The native modules under XMLHttpRequest, WebSocket and blob-util's uploads, on the host's network.

const { fetch, WebSocket } = global.hostNetwork;
const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);

async function performRequest(
  id,
  { method, url, headers, data, responseType },
) {
  try {
    const response = await fetch(url, { method, headers, body: data?.string });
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

/** blob-util's `fetchBlob`, for a request whose body is a file on `disk`. */
export function createFileSender(disk) {
  return async (_options, _taskId, method, url, headers, body, callback) => {
    const path = body.replace('ReactNativeBlobUtil-file://', '');
    const response = await fetch(url, {
      method,
      headers,
      body: disk.get(path),
    });
    callback(null, 'utf8', await response.text(), { status: response.status });
  };
}

const sockets = new Map();

export const webSocketModule = {
  connect(url, _protocols, _options, id) {
    const socket = new WebSocket(url)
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
