import { act } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { NativeModules } from 'react-native';

let interceptors = [];
let sockets = [];
let isOnline = true;

export function failRequest() {
  throw new Error('The test has cut the connection');
}

export function replyWith(status: number, body = {}) {
  return () => ({
    status,
    headers: [['content-type', 'application/json']],
    arrayBuffer: async () => Buffer.from(JSON.stringify(body)),
  });
}

/** Puts the app's requests and sockets under the control of this module. */
export function installNetworkControl() {
  const { fetch, WebSocket } = global.hostNetwork;
  global.hostNetwork.fetch = async (url, options) => {
    const sendRequest = async () => {
      const response = isOnline && (await fetch(url, options));
      // Going offline also loses the replies that are on their way.
      return response && isOnline ? response : failRequest();
    };
    const interceptor = interceptors.find(({ pattern }) =>
      pattern.test(`${options.method} ${url}`),
    );
    return interceptor ? interceptor.handleRequest(sendRequest) : sendRequest();
  };
  global.hostNetwork.WebSocket = function (url) {
    const socket = new WebSocket(url);
    sockets.push(socket);
    if (!isOnline) {
      socket.terminate();
    }
    return socket;
  };
}

export function setOnline(isConnected: boolean) {
  isOnline = isConnected;
  sockets.forEach(socket => socket.terminate());
  sockets = [];
  act(() =>
    NativeModules.RNCNetInfo.emitState({
      type: isConnected ? 'wifi' : 'none',
      isConnected,
      details: {},
    }),
  );
}

export function resetNetwork() {
  interceptors = [];
  setOnline(true);
}

/** `pattern` is matched against `METHOD URL`, newest first. Returns the function that ends the interception. */
export function interceptRequests(pattern: RegExp, handleRequest) {
  const interceptor = { pattern, handleRequest };
  interceptors.unshift(interceptor);
  return () => pull(interceptors, [interceptor]);
}

/** Returns the function that lets the held requests through. */
export function holdRequests(pattern: RegExp) {
  let releaseRequests: () => void;
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  interceptRequests(pattern, sendRequest => release.then(sendRequest));
  return releaseRequests;
}

/** The next matching request reaches the server, but its reply does not reach the app. */
export function loseNextReply(pattern: RegExp) {
  const endInterception = interceptRequests(pattern, sendRequest => {
    endInterception();
    return sendRequest().then(failRequest);
  });
}
