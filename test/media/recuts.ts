import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import type { ComparisonResult } from '../../domain/schemas/comparisons';
import { uploadVersion, waitForComparison } from '../support/comparisonSteps';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { formatScore, scoreRecut } from './scoreRecut';

/** Two files, with the true result of comparing them. */
interface Recut extends ComparisonResult {
  older: string;
  newer: string;
}

export async function readRecuts(directory: string): Promise<Recut[]> {
  const path = join(directory, 'manifest.json');
  const entries: object[] = existsSync(path)
    ? JSON.parse(await readFile(path, 'utf8'))
    : [];
  return entries.filter((entry): entry is Recut => 'newer' in entry);
}

/** Compares each pair on a real server, prints its score, and resolves to whether all passed. */
export async function checkRecuts(
  directory: string,
  recuts: Recut[],
): Promise<boolean> {
  const server = await startTestServer();
  let passCount = 0;
  try {
    const studio = await createStudio(server);
    const uploadOnce = memoize((fileName: string) =>
      uploadVersion(studio, join(directory, fileName)),
    );
    for (const recut of recuts) {
      const comparison = await waitForComparison(
        studio.admin,
        await uploadOnce(recut.older),
        await uploadOnce(recut.newer),
      );
      const score = scoreRecut(recut, comparison);
      passCount += score.faults.length === 0 ? 1 : 0;
      console.log(formatScore(recut.newer, score));
    }
  } finally {
    await server.stop();
  }
  console.log(`${passCount} of ${recuts.length} pairs passed`);
  return passCount === recuts.length;
}
