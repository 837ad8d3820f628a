import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  ASSUMED_BITS_PER_SECOND,
  BandwidthMeter,
  ESTIMATE_LIFETIME_MS,
} from '../../../src/shared/api/bandwidthMeter';

/** Probes a server that sends 500 kB in one second of fake time. */
async function runProbe(signal = new AbortController().signal) {
  vi.useFakeTimers({ toFake: ['Date'] });
  const server = createServer((_request, response) => {
    vi.advanceTimersByTime(1000);
    response.end(Buffer.alloc(500_000));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => {
    server.close();
  });
  await once(server, 'listening');
  const meter = new BandwidthMeter();
  await meter.measureBitsPerSecond(
    `http://127.0.0.1:${server.address().port}`,
    signal,
  );
  return meter;
}

afterEach(() => vi.useRealTimers());

test('a probe becomes the estimate', async () => {
  expect((await runProbe()).getBitsPerSecond()).toBe(4e6);
});

test('an estimate expires', async () => {
  const meter = await runProbe();
  vi.advanceTimersByTime(ESTIMATE_LIFETIME_MS);
  expect(meter.getBitsPerSecond()).toBe(ASSUMED_BITS_PER_SECOND);
});

test('an aborted probe leaves no estimate', async () => {
  const meter = await runProbe(AbortSignal.abort());
  expect(meter.getBitsPerSecond()).toBe(ASSUMED_BITS_PER_SECOND);
});
