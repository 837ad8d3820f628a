/**
 * Wraps `task` so that at most one run per key is active. Calls made during a run share one
 * follow-up run, so each returned promise settles with a run that started after its call.
 */
export function coalesceByKey<Key>(
  task: (key: Key) => Promise<void>,
): (key: Key) => Promise<void> {
  const activeRuns = new Map<Key, Promise<void>>();
  const queuedRuns = new Map<Key, Promise<void>>();

  const startRun = (key: Key): Promise<void> => {
    queuedRuns.delete(key);
    const run = task(key).finally(() => activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  };

  return key => {
    const queuedRun = queuedRuns.get(key);
    if (queuedRun) {
      return queuedRun;
    }
    const activeRun = activeRuns.get(key);
    if (!activeRun) {
      return startRun(key);
    }
    const startFollowUp = (): Promise<void> => startRun(key);
    const followUp = activeRun.then(startFollowUp, startFollowUp);
    queuedRuns.set(key, followUp);
    return followUp;
  };
}
