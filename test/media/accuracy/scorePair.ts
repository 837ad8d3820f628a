import { difference, range } from 'es-toolkit';
import {
  CHANGE_KINDS,
  type ChangeKind,
  type Comparison,
} from '../../../domain/schemas/comparisons';
import { describeChanges } from '../../../server/src/media/matching/alignment/describeRuns';
import { groupFrames } from '../../../server/src/media/matching/frameRanges';
import { mapPair, type Pair } from '../../../server/src/media/matching/pair';
import { scoreRecut, type RecutScore } from '../scoreRecut';
import { listShownIds, type Edit } from './edit';

export interface EditPair extends Pair<Edit> {
  /** The frame ids that moved, look different or sound different. The two edits imply the rest. */
  changedIds?: Partial<Record<ChangeKind, number[]>>;
}

export function scorePair(pair: EditPair, actual: Comparison): RecutScore {
  const shownIds = mapPair(pair, listShownIds);
  const sourceIds = mapPair(pair, edit => edit.clips.flat());
  const matches = shownIds.to
    .map((id, toFrame) => ({
      fromFrame: shownIds.from.indexOf(id),
      toFrame,
      frameCount: 1,
    }))
    .filter(({ fromFrame }) => fromFrame >= 0);
  if (matches.length === 0) {
    return {
      survivingFrameCount: 0,
      exactFrameCount: 0,
      faults:
        actual.reason === 'unrelated'
          ? []
          : [`invented ${JSON.stringify(actual.matches)}`],
    };
  }
  const changedIds = {
    removed: difference(sourceIds.from, sourceIds.to),
    added: difference(sourceIds.to, sourceIds.from),
    ...pair.changedIds,
  };
  const changes = CHANGE_KINDS.flatMap(kind => {
    const ids = kind === 'removed' ? shownIds.from : shownIds.to;
    const frames = range(ids.length).filter(frame =>
      changedIds[kind]?.includes(ids[frame]),
    );
    return describeChanges(kind, groupFrames(frames));
  });
  return scoreRecut(
    { matches, changes },
    actual,
    frame => shownIds.from[frame],
  );
}
