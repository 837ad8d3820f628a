import type { IncomingMessage } from 'node:http';

// Enough for one chunk on a slow link.
const BODY_TIMEOUT_MS = 30 * 60_000;

const timers = new WeakMap<IncomingMessage, NodeJS.Timeout>();

/** Like Node's `requestTimeout`, which one request cannot extend. */
export function startBodyDeadline(request: IncomingMessage): void {
  const timer = setTimeout(() => {
    if (!request.complete) {
      request.destroy();
    }
  }, BODY_TIMEOUT_MS).unref();
  timers.set(request, timer);
  request.once('close', () => clearTimeout(timer));
}

/** Call after each chunk of a body that may take longer than BODY_TIMEOUT_MS in all. */
export function extendBodyDeadline(request: IncomingMessage): void {
  timers.get(request)?.refresh();
}
