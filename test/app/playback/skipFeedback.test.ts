import { act, renderHook } from '@testing-library/react-native';
import { PlaybackController } from '../../../src/features/playback/engine/playbackController';
import { useSkip } from '../../../src/features/playback/hooks/useSkip';

function renderSkip(durationMs: number) {
  const controller = new PlaybackController('middle', {
    durationMs,
    timeline: null,
  });
  const { result } = renderHook(() => useSkip(controller));
  return {
    skipTime: (direction: 1 | -1) => act(() => result.current.skip(direction)),
    getTotal: () => result.current.skipTotal,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('repeated skips add up to the distance moved', () => {
  const { skipTime, getTotal } = renderSkip(25_000);
  skipTime(1);
  skipTime(1);
  skipTime(1);
  expect(getTotal()).toEqual({ direction: 1, distanceMs: 25_000 });
});

test('a skip in the other direction starts a new total', () => {
  const { skipTime, getTotal } = renderSkip(60_000);
  skipTime(1);
  skipTime(1);
  skipTime(-1);
  expect(getTotal()).toEqual({ direction: -1, distanceMs: 10_000 });
});

test('the total clears after its timeout', () => {
  const { skipTime, getTotal } = renderSkip(60_000);
  skipTime(1);
  act(() => jest.runOnlyPendingTimers());
  expect(getTotal()).toBeNull();
});
