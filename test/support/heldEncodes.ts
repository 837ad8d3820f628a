import { JOBS } from '../../server/src/features/registry';
import type { TestServer } from './testServer';

/** Keeps every upload at its stream: no rendition is encoded until the returned function is called. */
export async function holdEncodes(server: TestServer) {
  await server.restartWorker(JOBS.filter(job => job.pool !== 'transcode'));
  return () => server.restartWorker();
}
