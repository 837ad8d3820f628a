import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { sumBy } from 'es-toolkit';
import type { Comparison } from '../../../domain/schemas/comparisons';
import bundleServer from '../../../scripts/bundleServer';
import { compareFiles } from '../../../server/src/media/matching/compareFiles';
import { mapPairAsync } from '../../../server/src/media/matching/pair';
import { formatScore, type RecutScore } from '../scoreRecut';
import { loadFootage, type Footage } from './footage';
import { generateFootage } from './generateFootage';
import { renderEdit } from './renderEdit';
import { createPairs } from './scenarios';
import { scorePair, type EditPair } from './scorePair';

async function comparePair(
  footage: Footage,
  pair: EditPair,
): Promise<Comparison> {
  const files = await mapPairAsync(pair, (edit, side) =>
    renderEdit(footage, edit, side),
  );
  const scratchDirectory = await mkdtemp(
    join(tmpdir(), 'circletake-accuracy-'),
  );
  const { signal } = new AbortController();
  try {
    return await compareFiles(
      { scratchDirectory, timeoutMs: 60_000, niceness: 0, signal },
      { kind: 'video', files },
    );
  } finally {
    await rm(scratchDirectory, { recursive: true });
  }
}

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1' },
    footage: { type: 'string' },
    match: { type: 'string', default: '' },
  },
});
if (!/^\d+(,\d+)*$/.test(values.seeds)) {
  console.error(
    'Usage: npm run test:recuts -- [--seeds 1,2,3] [--footage VIDEO] [--match PATTERN]',
  );
  process.exit(2);
}

await bundleServer();
const loadedFootage = values.footage ? await loadFootage(values.footage) : null;
const scores: RecutScore[] = [];
for (const seed of values.seeds.split(',').map(Number)) {
  const footage = loadedFootage ?? generateFootage(seed);
  const pairs = createPairs(seed, !loadedFootage).filter(([name]) =>
    new RegExp(values.match).test(name),
  );
  for (const [name, pair] of pairs) {
    const score = scorePair(pair, await comparePair(footage, pair));
    scores.push(score);
    console.log(formatScore(`seed ${seed}, ${name}`, score));
  }
}

const passCount = scores.filter(({ faults }) => faults.length === 0).length;
const exactCount = sumBy(scores, score => score.exactFrameCount);
const survivingCount = sumBy(scores, score => score.survivingFrameCount);
console.log(
  `${passCount} of ${scores.length} pairs passed, and ${exactCount} of ${survivingCount} frames map exactly`,
);
process.exit(passCount === scores.length ? 0 : 1);
