import { useEffect, useEffectEvent } from 'react';
import { keyBy } from 'es-toolkit';
import { isAccessReduced } from './accessLoss';
import { useSync } from './syncContext';

/** Calls `listener` when the viewer loses a project, or only its team-only content. It gets the former's ids. */
export function useAccessLoss(
  listener: (lostProjectIds: string[]) => void,
): void {
  const { store } = useSync();
  const handleLoss = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe(({ overview }, { overview: previous }) => {
        if (!overview || !previous || overview.projects === previous.projects) {
          return;
        }
        const projectsById = keyBy(overview.projects, ({ id }) => id);
        const reducedIds = previous.projects
          .filter(project => isAccessReduced(project, projectsById[project.id]))
          .map(({ id }) => id);
        if (reducedIds.length > 0) {
          handleLoss(reducedIds.filter(id => !projectsById[id]));
        }
      }),
    [store],
  );
}
