import { useThreads } from './sessionContext';

export function useThreadCount(): number {
  return useThreads().length;
}
