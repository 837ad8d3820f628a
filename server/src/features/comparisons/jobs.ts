import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inArray } from 'drizzle-orm';
import { clamp, isEqual } from 'es-toolkit';
import { findBaseRendition } from '../../../../domain/baseRendition';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import { compareFiles } from '../../media/matching/compareFiles';
import { createUnavailableComparison } from '../../media/matching/outcomes';
import type { Pair } from '../../media/matching/pair';
import type { Executor } from '../../platform/database';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { SCRATCH_PREFIX } from '../media/stages/stageContext';
import { media, type MediaRow } from '../media/tables';
import { findUnavailableReason } from './comparableMedia';
import { COMPARE_MEDIA_JOB, postponeComparison } from './comparisonQueue';
import { prepareFilePair, type ComparedMedia } from './localFiles';
import { findStoredComparison, storeComparison } from './storedComparisons';
import type { MediaPair } from './tables';

// Above that of transcodes, which viewers need sooner.
const NICENESS = 15;
const BASE_TIMEOUT_MS = 10 * 60_000;
// The wait for a rendition grows with the time already spent waiting.
const WAIT_PER_ELAPSED_MS = 0.1;
const MIN_WAIT_MS = 250;
const MAX_WAIT_MS = 60_000;

async function compareRenditions(
  { storage }: Services,
  sides: Pair<ComparedMedia>,
  signal: AbortSignal,
): Promise<Comparison> {
  const scratchDirectory = await mkdtemp(join(tmpdir(), SCRATCH_PREFIX));
  const timeoutMs =
    BASE_TIMEOUT_MS +
    (sides.from.row.durationMs ?? 0) +
    (sides.to.row.durationMs ?? 0);
  const context = { scratchDirectory, timeoutMs, niceness: NICENESS, signal };
  try {
    return await compareFiles(
      context,
      await prepareFilePair(storage, context, sides),
    );
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}

async function listMediaRows(
  executor: Executor,
  { fromMediaId, toMediaId }: MediaPair,
): Promise<(MediaRow | undefined)[]> {
  const ids = [fromMediaId, toMediaId];
  const rows = await executor
    .select()
    .from(media)
    .where(inArray(media.id, ids));
  return ids.map(id => rows.find(row => row.id === id));
}

async function compareMedia(
  services: Services,
  pair: MediaPair,
  { signal }: { signal: AbortSignal },
): Promise<void> {
  const { db, clock, logger } = services;
  const [from, to] = await listMediaRows(db, pair);
  if (
    !from ||
    !to ||
    findUnavailableReason({ from, to }) ||
    (await findStoredComparison(services, pair))
  ) {
    return;
  }
  const [fromRendition, toRendition] = [from, to].map(row =>
    findBaseRendition(row.previews),
  );
  if (!fromRendition || !toRendition) {
    const elapsedMs =
      clock.now().getTime() - (toRendition ? from : to).createdAt.getTime();
    await postponeComparison(
      db,
      { from, to },
      clamp(WAIT_PER_ELAPSED_MS * elapsedMs, MIN_WAIT_MS, MAX_WAIT_MS),
    );
    return;
  }
  const sides = {
    from: { row: from, rendition: fromRendition },
    to: { row: to, rendition: toRendition },
  };
  const outcome = await compareRenditions(services, sides, signal).catch(
    err => {
      signal.throwIfAborted();
      logger.warn({ err, ...pair }, 'comparison failed');
      return createUnavailableComparison('failed');
    },
  );
  // A rebuild may have replaced a rendition during the match.
  const currentKeys = (await listMediaRows(db, pair)).map(
    row => row && findBaseRendition(row.previews)?.key,
  );
  await (isEqual(currentKeys, [fromRendition.key, toRendition.key])
    ? storeComparison(services, pair, outcome)
    : postponeComparison(db, { from, to }, MIN_WAIT_MS));
}

export const comparisonJobs: JobDefinition[] = [
  defineJob({ ...COMPARE_MEDIA_JOB, pool: 'comparison', run: compareMedia }),
];
