import { keyBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { isAccessReduced } from './accessLoss';
import { useSync } from './syncContext';

/** Calls `listener` when the viewer loses a project, or its team-only content. */
export function useAccessLoss(listener: () => void): void {
  const { store } = useSync();
  const handleLoss = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe(({ overview }, { overview: previous }) => {
        if (!overview || !previous || overview.projects === previous.projects) {
          return;
        }
        const projectsById = keyBy(overview.projects, ({ id }) => id);
        if (
          previous.projects.some(project =>
            isAccessReduced(project, projectsById[project.id]),
          )
        ) {
          handleLoss();
        }
      }),
    [store],
  );
}
