import { useThreads } from './sessionContext';

/** Counts only the threads of the version on screen. */
export function useThreadCount(): number {
  return useThreads().filter(({ root }) => !root.origin).length;
}
