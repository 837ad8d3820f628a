import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDevice } from '../../../shared/device/device';
import type { KeyPress } from '../../../shared/device/playback';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import type { DocumentPaging } from '../documentPaging';
import { SPEEDS } from '../engine/playbackState';
import { Rewinder } from '../engine/rewinder';
import { hasPicture, isPlayable } from '../mediaKinds';
import { MUTE_PREFERENCE } from '../preferences';
import type { Playback } from './usePlayback';
import { useVolume } from './useVolume';
import { stepZoom } from './useZoom';

const SHIFT_STEP_MULTIPLIER = 10;
const AUDIO_STEP_MS = 1000;

type KeyBindings = Record<string, ((keyPress: KeyPress) => void) | undefined>;

function createTransportBindings(
  { controller, version, speed, setSpeed }: Playback,
  rewinder: Rewinder,
): KeyBindings {
  const step = (direction: 1 | -1, { hasShift }: KeyPress): void => {
    const stepCount = direction * (hasShift ? SHIFT_STEP_MULTIPLIER : 1);
    if (version?.kind === 'video') {
      controller.stepFrames(stepCount);
    } else {
      controller.skipTime(stepCount * AUDIO_STEP_MS);
    }
  };
  return {
    ' ': () => {
      if (!rewinder.stop()) {
        controller.togglePlayback();
      }
    },
    j: () => rewinder.accelerate(),
    k: () => {
      rewinder.stop();
      controller.pause();
      setSpeed(1);
    },
    l: () => {
      if (controller.store.getState().isPlaying) {
        setSpeed(SPEEDS.find(option => option > speed) ?? speed);
      } else {
        controller.play();
      }
    },
    arrowleft: keyPress => step(-1, keyPress),
    arrowright: keyPress => step(1, keyPress),
  };
}

function createPageBindings({
  page,
  pageCount,
  selectPage,
}: DocumentPaging): KeyBindings {
  const selectPreviousPage = (): void => selectPage(page - 1);
  const selectNextPage = (): void => selectPage(page + 1);
  return {
    arrowup: selectPreviousPage,
    pageup: selectPreviousPage,
    arrowdown: selectNextPage,
    pagedown: selectNextPage,
    home: () => selectPage(1),
    end: () => selectPage(pageCount),
  };
}

/** Binds the keys of playback, pages and zoom. `fallbackBindings` apply to the keys that those leave free. */
export function useKeyBindings(
  playback: Playback,
  isEnabled: boolean,
  fallbackBindings: KeyBindings,
): void {
  const { controller, version, zoom, paging } = playback;
  const { watchKeys } = useDevice();
  const [isMuted, setIsMuted] = usePreference(MUTE_PREFERENCE);
  const { stepVolume } = useVolume();
  const rewinder = useMemo(() => new Rewinder(controller), [controller]);

  const handleKeyPress = useEffectEvent((keyPress: KeyPress): boolean => {
    const bindings: KeyBindings = {
      ...fallbackBindings,
      ...(paging && createPageBindings(paging)),
      ...(hasPicture(version) && {
        '+': () => stepZoom(zoom, 1),
        '=': () => stepZoom(zoom, 1),
        '-': () => stepZoom(zoom, -1),
      }),
      ...(isPlayable(version) && {
        ...createTransportBindings(playback, rewinder),
        m: () => setIsMuted(!isMuted),
        ...(keyPress.hasShift && {
          arrowup: () => stepVolume(1),
          arrowdown: () => stepVolume(-1),
        }),
      }),
    };
    const binding = bindings[keyPress.key];
    binding?.(keyPress);
    return binding !== undefined;
  });

  useEffect(() => {
    if (isEnabled && watchKeys) {
      const stopWatching = watchKeys(keyPress => handleKeyPress(keyPress));
      return () => {
        stopWatching();
        rewinder.stop();
      };
    }
  }, [isEnabled, watchKeys, rewinder]);
}
