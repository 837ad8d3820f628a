import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  MAX_SUSPENSION_MS,
  ToolScheduler,
} from '../../../server/src/media/toolScheduler';

function startTool(scheduler: ToolScheduler, niceness: number) {
  const signals = [];
  const exitTool = scheduler.registerTool({
    niceness,
    sendSignal: signal => signals.push(signal),
  });
  return { signals, exitTool };
}

function startPieceAndSegment(coreCount = 2) {
  const scheduler = new ToolScheduler(coreCount);
  return {
    scheduler,
    piece: startTool(scheduler, 12),
    segment: startTool(scheduler, 0),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("a piece is suspended for as long as a viewer's segment takes", () => {
  const { piece, segment } = startPieceAndSegment();
  expect(piece.signals).toEqual(['STOP']);
  segment.exitTool();
  expect(piece.signals).toEqual(['STOP', 'CONT']);
});

test('a piece continues under segments that never end', () => {
  const { scheduler, piece } = startPieceAndSegment();
  vi.advanceTimersByTime(MAX_SUSPENSION_MS);
  startTool(scheduler, 0);
  expect(piece.signals).toEqual(['STOP', 'CONT']);
});

test('a piece continues where cores are spare', () => {
  expect(startPieceAndSegment(8).piece.signals).toEqual([]);
});

test('a thumbnail is never suspended', () => {
  expect(startTool(startPieceAndSegment().scheduler, 2).signals).toEqual([]);
});
