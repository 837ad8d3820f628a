import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { FIXTURES_DIRECTORY } from './releaseServer';

export const BUSY_FIXTURE = '1.0.0-f34e0d1/busy';

/** What `recordBusyServer` wrote. */
export const recording = JSON.parse(
  String(
    gunzipSync(
      readFileSync(`${FIXTURES_DIRECTORY}/${BUSY_FIXTURE}/recording.json.gz`),
    ),
  ),
);
