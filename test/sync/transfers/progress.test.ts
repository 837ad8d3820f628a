import { expect, test } from 'vitest';
import {
  formatByteProgress,
  formatTimeLeft,
} from '../../../src/features/transfers/formatProgress';
import { RateMeter } from '../../../src/features/transfers/queue/rateMeter';

test.each([
  [412e6, 560e6, '412 of 560 MB'],
  [900e3, 560e6, '900 kB of 560 MB'],
  [0, 3.1e9, '0 B of 3.1 GB'],
])('%d of %d bytes reads "%s"', (transferredBytes, totalBytes, expected) => {
  expect(formatByteProgress(transferredBytes, totalBytes)).toBe(expected);
});

test.each([
  [3, '3 s left'],
  [17, '20 s left'],
  [58, '1 min left'],
  [3590, '1 h 0 min left'],
  [5400, '1 h 30 min left'],
])('%i seconds reads "%s"', (seconds, expected) => {
  expect(formatTimeLeft(seconds)).toBe(expected);
});

test('the rate is unknown until the samples span a second', () => {
  const meter = new RateMeter();
  meter.addBytes(0, 0);
  expect(meter.addBytes(500, 500)).toBeNull();
  expect(meter.addBytes(1500, 2000)).toBe(1000);
});

test('a long pause does not lower the rate', () => {
  const meter = new RateMeter();
  meter.addBytes(1000, 0);
  meter.addBytes(0, 600_000);
  expect(meter.addBytes(4000, 602_000)).toBe(2000);
});
