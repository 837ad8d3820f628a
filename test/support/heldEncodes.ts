import { JOBS } from '../../server/src/features/registry';
import { runQueuedJobs } from './runQueuedJobs';
import type { TestServer } from './testServer';

/** Keeps every upload at its stream: no rendition is encoded until the returned function is called. */
export async function holdEncodes(server: TestServer) {
  await server.restartWorker(JOBS.filter(job => job.pool !== 'transcode'));
  return () => server.restartWorker();
}

/** Encodes the held videos and sounds, with no restart of the worker. Later uploads are held again. */
export function runHeldEncodes(server: TestServer) {
  return runQueuedJobs(
    server,
    'encode_part',
    'join_parts',
    'encode_renditions',
  );
}
