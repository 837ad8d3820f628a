import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getScrubLevel, getScrubMsPerPoint } from '../scrubGeometry';

/** The scrub bar's scale. */
export interface ScrubTrack {
  width: number;
  durationMs: number;
  frameDurationMs: number;
  /** The time under the finger while anything on the bar is dragged; otherwise null. */
  scrubTimeMs: SharedValue<number | null>;
}

interface Options {
  track: ScrubTrack;
  /** A worklet: the time at which a touch at `x`, in the gesture's view, starts. */
  getStartTimeMs: (x: number) => number;
  onScrub: (timeMs: number, level: number) => void;
  onRelease: () => void;
}

/** A drag along the bar, which slows as the finger slides away from it. */
export function useScrubGesture({
  track: { width, durationMs, frameDurationMs, scrubTimeMs },
  getStartTimeMs,
  onScrub,
  onRelease,
}: Options): PanGesture {
  // Screen coordinates, since a range handle moves under its own gesture.
  const startY = useSharedValue(0);
  const previous = useSharedValue({ x: 0, timeMs: 0 });

  // Cleared after the controller has the final position, so that the thumb never jumps back.
  const finishScrub = (): void => {
    onRelease();
    scrubTimeMs.set(null);
  };

  return usePanGesture({
    minDistance: 0,
    onBegin: ({ x, absoluteX, absoluteY }) => {
      'worklet';
      const timeMs = clamp(getStartTimeMs(x), 0, durationMs);
      startY.set(absoluteY);
      previous.set({ x: absoluteX, timeMs });
      scrubTimeMs.set(timeMs);
      scheduleOnRN(onScrub, timeMs, 0);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x: previousX, timeMs: previousTimeMs } = previous.get();
      const level = getScrubLevel(absoluteY - startY.get());
      const offsetMs =
        (absoluteX - previousX) *
        getScrubMsPerPoint(level, durationMs / width, frameDurationMs);
      const timeMs = clamp(previousTimeMs + offsetMs, 0, durationMs);
      previous.set({ x: absoluteX, timeMs });
      scrubTimeMs.set(timeMs);
      scheduleOnRN(onScrub, timeMs, level);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(finishScrub);
    },
  });
}
