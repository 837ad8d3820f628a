import { useViewer } from '../../../shared/api/viewerContext';
import { useSessionState, useThreads } from './sessionContext';
import { filterThreads, type Thread } from './threads';

/** The threads that the list, the markers and the pins show, oldest first. */
export function useFilteredThreads(): Thread[] {
  const threads = useThreads();
  const filter = useSessionState(state => state.filter);
  const { authorId } = useViewer().author;
  return filterThreads(threads, filter, authorId);
}
