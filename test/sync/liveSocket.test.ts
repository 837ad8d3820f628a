import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ApiClient } from '../../src/shared/api/apiClient';
import { LiveSocket } from '../../src/sync/liveSocket';

let sockets;
let liveSocket;

class SilentSocket extends EventTarget {
  readyState: number = WebSocket.CONNECTING;

  constructor() {
    super();
    sockets.push(this);
  }

  emitEvent(type, readyState) {
    this.readyState = readyState;
    this.dispatchEvent(new Event(type));
  }

  send() {}

  close() {}
}

beforeEach(async () => {
  vi.useFakeTimers();
  sockets = [];
  liveSocket = new LiveSocket(
    new ApiClient('https://review.example.com'),
    { onMessage: vi.fn(), onClose: vi.fn() },
    SilentSocket,
  );
  await vi.advanceTimersByTimeAsync(1);
});

afterEach(() => {
  liveSocket.close();
  vi.useRealTimers();
});

test('reconnect does not wait for a running backoff', async () => {
  sockets[0].emitEvent('close', WebSocket.CLOSED);
  liveSocket.reconnect();
  await vi.advanceTimersByTimeAsync(1);
  expect(sockets).toHaveLength(2);
});

test('a socket that opens and never gets ready is replaced', async () => {
  sockets[0].emitEvent('open', WebSocket.OPEN);
  await vi.advanceTimersByTimeAsync(31_000);
  expect(sockets).toHaveLength(2);
});
