import { compact } from 'es-toolkit';
import type { FrameTimeline } from '../../../../domain/frames';
import {
  createComparisonTimeline,
  createCutMapping,
  keepNoteTimes,
  placeNote,
  type CutMapping,
} from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { requestComparison } from '../comparisons/service';
import { loadTimeline } from '../media/stages/storeTimeline';
import { buildNoteThreads, type Note } from './noteThreads';

async function loadComparisonTimeline(
  { storage }: Services,
  version: Version,
): Promise<FrameTimeline | null> {
  const timeline =
    version.frameTiming && (await loadTimeline(storage, version.frameTiming));
  return createComparisonTimeline(version, timeline?.frameTimesMs);
}

/** Null if the versions cannot be matched. */
async function requireCutMapping(
  services: Services,
  viewer: Viewer,
  from: Version,
  to: Version,
): Promise<CutMapping | null> {
  const comparison = await requestComparison(services, viewer, {
    from: from.versionId,
    to: to.versionId,
  });
  if (comparison.state === 'pending') {
    throw new HttpError(
      409,
      'comparison_pending',
      `The notes from v${from.versionNumber} are still being placed. Try again in a moment.`,
    );
  }
  if (comparison.state === 'unavailable') {
    return null;
  }
  return createCutMapping(
    comparison,
    await loadComparisonTimeline(services, from),
    await loadComparisonTimeline(services, to),
  );
}

/** Gives `note` its times in `to`, and a thread its `origin`. */
function moveNote(
  note: Note,
  from: Version,
  to: Version,
  mapping: CutMapping | null,
): Note {
  const placement = mapping && placeNote(mapping, note);
  const times = placement?.times ?? keepNoteTimes(note, to.durationMs);
  if (note.parentId) {
    return { ...note, ...times };
  }
  const origin = compact([
    `from v${from.versionNumber}`,
    placement && !placement.hasCounterpart && 'cut out',
    !placement && note.timecodeMs !== null && 'place unknown',
  ]).join(', ');
  return { ...note, ...times, origin };
}

/** The open threads among `notes` that are on `from`, as notes of the later version `to`. */
export async function carryOverNotes(
  services: Services,
  viewer: Viewer,
  notes: Note[],
  { from, to }: { from: Version; to: Version },
): Promise<Note[]> {
  const threads = buildNoteThreads(
    notes.filter(({ versionId }) => versionId === from.versionId),
    'open',
  );
  if (threads.length === 0) {
    return [];
  }
  const mapping = await requireCutMapping(services, viewer, from, to);
  return threads
    .flatMap(({ root, replies }) => [root, ...replies])
    .map(note => moveNote(note, from, to, mapping));
}
