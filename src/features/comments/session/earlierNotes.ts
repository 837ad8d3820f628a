import { scaleMarks } from '../../../../domain/markPlacement';
import {
  keepNoteTimes,
  type CutMapping,
} from '../../../../domain/notePlacement';
import { CHANGE_KINDS } from '../../../../domain/schemas/comparisons';
import { i18n } from '../../../i18n';
import type { CommentView } from '../../../sync/commentEdits';
import { getNotePlacement } from '../../changes/placementCache';
import type { NoteOrigin, PlacedComment } from './threads';

/** Gives a comment of an earlier version its place in the version on screen, which lasts `durationMs`. */
export function placeComment(
  comment: CommentView,
  durationMs: number | null,
  {
    mapping,
    ...source
  }: Pick<NoteOrigin, 'version' | 'comparisonState'> & {
    mapping: CutMapping | null;
  },
): PlacedComment {
  const placement = mapping && getNotePlacement(mapping, comment);
  const pictureScale = mapping?.result.pictureScale;
  return {
    ...comment,
    ...(placement?.times ?? keepNoteTimes(comment, durationMs)),
    ...(pictureScale && scaleMarks(comment, pictureScale)),
    origin: { ...source, times: comment, marks: comment, placement },
  };
}

/** False for an earlier version's comment whose time is only a guess. */
export function hasKnownPlace({ origin }: PlacedComment): boolean {
  return !origin || origin.placement !== null;
}

/** Whether the version on screen has the picture that the comment's pin or drawing was made on. */
export function hasPictureOnScreen({ origin }: PlacedComment): boolean {
  return !origin || Boolean(origin.placement?.hasCounterpart);
}

/** What became of the note's moment. Null for a note about the whole asset, or on a document's page. */
export function describeOutcome(
  { page, anchor, annotation }: CommentView,
  origin: NoteOrigin,
): string | null {
  const { times, placement, comparisonState } = origin;
  if (!placement) {
    const hasPlace =
      !page && (times.timecodeMs !== null || anchor || annotation);
    return hasPlace && comparisonState !== 'ready'
      ? i18n.t(`comments:earlier.outcomes.${comparisonState}`)
      : null;
  }
  if (!placement.hasCounterpart) {
    return i18n.t('comments:earlier.outcomes.cutOut');
  }
  const kinds = CHANGE_KINDS.filter(kind =>
    placement.changes.some(change => change.kind === kind),
  );
  return kinds.length > 0
    ? kinds.map(kind => i18n.t(`comments:earlier.outcomes.${kind}`)).join(' · ')
    : i18n.t('comments:earlier.outcomes.unchanged');
}
