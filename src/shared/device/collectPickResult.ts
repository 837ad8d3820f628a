import type { LocalFile, PickResult } from './files';

/** One unreadable file, such as a photo held only in iCloud, must not lose the rest of a selection. */
export async function collectPickResult(
  imports: Promise<LocalFile>[],
): Promise<PickResult> {
  const outcomes = await Promise.allSettled(imports);
  const files = outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  return files.length < imports.length
    ? { files, problem: 'unreadable' }
    : { files };
}
