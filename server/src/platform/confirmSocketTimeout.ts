import type { Socket } from 'node:net';

/**
 * Call from a `timeout` listener. Calls `onConfirmed` unless `socket` has bytes waiting: after a
 * blocked event loop or a suspended process, timers fire before those are read.
 */
export function confirmSocketTimeout(
  socket: Socket,
  onConfirmed: () => void,
): void {
  const { bytesRead } = socket;
  setImmediate(() => {
    if (socket.bytesRead === bytesRead) {
      onConfirmed();
    }
  });
}
