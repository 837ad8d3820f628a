import { postComment } from '../../support/comments';
import { requestNotes } from '../../support/readNotes';
import type { CheckContext, Measurement } from './measurement';
import {
  checkBlanking,
  checkColor,
  checkCombing,
  checkGlow,
} from './pictureChecks';
import { checkShownColor, checkSync } from './playbackChecks';
import { checkFidelity, checkTones } from './soundChecks';

/** Above 100 fps, the frames field may have two digits or three. */
function normalizeTimecode(timecode: string) {
  return timecode.split(/\D/).map(Number).join(':');
}

/** Posts a note at `ms`, and reads its timecode from the default EDL. */
async function checkMarker(
  { actor, asset }: CheckContext,
  { ms, anyOf }: { ms: number; anyOf: string[] },
) {
  await postComment(actor, asset, { timecodeMs: ms });
  const { status, body } = await requestNotes(actor, asset, { format: 'edl' });
  const timecode = /^001 .*? (\d\d:[\d:;]+)/m.exec(String(body))?.[1];
  if (!timecode) {
    throw new Error(`The EDL has no marker (status ${status})`);
  }
  return [
    {
      passed: anyOf
        .map(normalizeTimecode)
        .includes(normalizeTimecode(timecode)),
      text: `EDL marker at ${timecode}, expected ${anyOf.join(' or ')}`,
    },
  ];
}

/** By `check.type`. The other properties of `check` are the function's second parameter. */
const CHECKS = {
  tones: checkTones,
  fidelity: checkFidelity,
  colour: checkColor,
  shown: checkShownColor,
  glow: checkGlow,
  comb: checkCombing,
  vbi: checkBlanking,
  sync: checkSync,
  marker: checkMarker,
};

export interface CaseEntry {
  file: string;
  check: { type: keyof typeof CHECKS };
}

export async function listValueProblems(
  { check }: CaseEntry,
  context: CheckContext,
) {
  const { renditions, previewError } = context.asset;
  if (!(check.type in CHECKS)) {
    return [`unknown check type "${check.type}"`];
  }
  if (renditions.every(({ label }) => label === 'original')) {
    return [`no preview (previewError: ${previewError})`];
  }
  try {
    const measurements: Measurement[] = await CHECKS[check.type](
      context,
      check,
    );
    return measurements.filter(({ passed }) => !passed).map(({ text }) => text);
  } catch (error) {
    return [String(error)];
  }
}
