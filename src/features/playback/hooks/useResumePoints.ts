import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import type { PlaybackController } from '../engine/playbackController';
import type { PlaybackState } from '../engine/playbackState';
import {
  getResumePreference,
  isResumable,
  updateResumePoints,
  type ResumePoint,
} from '../resumePoints';

const SAVE_DEBOUNCE_MS = 500;

export function useFindResumePoint(): (
  versionId: string | undefined,
) => ResumePoint | undefined {
  const preferences = usePreferenceStore();
  const { storageScope } = useViewer();
  return versionId =>
    preferences
      .readValue(getResumePreference(storageScope))
      .find(point => point.versionId === versionId);
}

/** Stores a long clip's position once it stops moving, and on leaving the clip or the app. */
export function useSaveResumePoint(
  controller: PlaybackController,
  versionId: string | undefined,
): void {
  const preferences = usePreferenceStore();
  const { storageScope } = useViewer();

  useEffect(() => {
    if (versionId === undefined) {
      return;
    }
    const preference = getResumePreference(storageScope);
    const savePoint = debounce(({ clip, positionMs, frame }: PlaybackState) => {
      const points = updateResumePoints(
        preferences.readValue(preference),
        { versionId, positionMs, frame },
        clip.durationMs,
      );
      preferences.writeValue(preference.key, points);
    }, SAVE_DEBOUNCE_MS);

    const unsubscribe = controller.store.subscribe((state, previous) => {
      if (
        // The next version's clip is set before this subscription ends.
        state.clip === previous.clip &&
        isResumable(state.clip.durationMs) &&
        state.positionMs !== previous.positionMs
      ) {
        savePoint(state);
      }
    });
    const subscription = AppState.addEventListener('change', savePoint.flush);
    return () => {
      unsubscribe();
      subscription.remove();
      savePoint.flush();
    };
  }, [controller, preferences, storageScope, versionId]);
}
