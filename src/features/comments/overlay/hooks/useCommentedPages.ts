import { useFilteredThreads } from '../../session/useFilteredThreads';

/** The pages that have an open thread on the version on screen. */
export function useCommentedPages(): ReadonlySet<number> {
  return new Set(
    useFilteredThreads()
      .filter(({ root }) => !root.resolved && !root.origin)
      .flatMap(({ root }) => root.page ?? []),
  );
}
