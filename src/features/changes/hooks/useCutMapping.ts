import { useMemo } from 'react';
import type { FrameTimeline } from '../../../../domain/frames';
import {
  createComparisonTimeline,
  createCutMapping,
  type CutMapping,
} from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import {
  createVersionPair,
  PENDING_STATUS,
  useVersionComparison,
  useVersionComparisons,
  type ComparisonStatus,
} from '../../../sync/comparisonHooks';
import { useClip } from '../../playback/hooks/useClip';

/** Undefined while a variable-rate video's frame times load. If they fail, its stated rate applies. */
function useComparisonTimeline(
  version: Version | undefined,
): FrameTimeline | null | undefined {
  const { clip, clipStatus } = useClip(version);
  const frameTimesMs = clip.timeline?.frameTimesMs;
  return useMemo(
    () =>
      version && clipStatus !== 'pending'
        ? createComparisonTimeline(version, frameTimesMs)
        : undefined,
    [version, clipStatus, frameTimesMs],
  );
}

/** `mapping` is null unless `status` is ready. */
export function useCutMapping(
  projectId: string,
  older: Version | undefined,
  newer: Version | undefined,
): { status: ComparisonStatus; mapping: CutMapping | null } {
  const status = useVersionComparison(
    createVersionPair(projectId, older, newer),
  );
  const from = useComparisonTimeline(older);
  const to = useComparisonTimeline(newer);
  return useMemo(() => {
    if (!status.result) {
      return { status, mapping: null };
    }
    return from === undefined || to === undefined
      ? { status: PENDING_STATUS, mapping: null }
      : { status, mapping: createCutMapping(status.result, from, to) };
  }, [status, from, to]);
}

interface NoteMapping {
  version: Version;
  comparisonState: ComparisonStatus['state'];
  mapping: CutMapping | null;
}

/** What places the notes of each of `earlierVersions` in `newer`, in their order. */
export function useNoteMappings(
  projectId: string,
  earlierVersions: Version[],
  newer: Version | undefined,
): NoteMapping[] {
  const timeline = useComparisonTimeline(newer);
  const statuses = useVersionComparisons(
    earlierVersions.flatMap(
      version => createVersionPair(projectId, version, newer) ?? [],
    ),
  );
  return earlierVersions.map((version, index) => {
    const { state, result } =
      (timeline !== undefined && statuses[index]) || PENDING_STATUS;
    return {
      version,
      comparisonState: state,
      mapping:
        result &&
        createCutMapping(
          result,
          createComparisonTimeline(version),
          timeline ?? null,
        ),
    };
  });
}
