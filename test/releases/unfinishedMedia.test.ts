import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { waitForProcessing } from '../../dev/uploadFile';
import { TEST_PASSWORD } from '../support/studio';
import { FIXTURES_DIRECTORY, startReleaseServer } from './releaseServer';

const VERSION = '1.0.0-f34e0d1';

const { email, records } = JSON.parse(
  readFileSync(`${FIXTURES_DIRECTORY}/${VERSION}/release.json`, 'utf8'),
);
const [asset] = records.assets;
const REMOVE_360P = `update media set previews = previews #- '{renditions,0}'`;
const addJob = name =>
  `select graphile_worker.add_job('${name}', json_build_object('mediaId', id), job_key => id || ':${name}') from media`;

test.each([
  [
    'was encoding',
    `${REMOVE_360P}, processing = true; ${addJob('encode_playable')}`,
  ],
  ['had left for FFmpeg', `${REMOVE_360P}; ${addJob('probe_media')}`],
  [
    'had given up on',
    `${REMOVE_360P}, preview_error = 'The server couldn''t make a preview of this file.'`,
  ],
])(
  'a video that version 1.0 %s is finished after the upgrade',
  async (_description, statements) => {
    const { server, stopServer } = await startReleaseServer(
      VERSION,
      statements,
    );
    onTestFinished(stopServer);
    await server.restartWorker();
    const { accessToken } = await server.anonymous.post('/auth/login', {
      email,
      password: TEST_PASSWORD,
    });
    const admin = new ApiActor(server.url, accessToken);
    expect(await waitForProcessing(admin, asset.id)).toMatchObject({
      previewError: null,
      frameTiming: asset.frameTiming,
      renditions: [{ label: '360p' }, { label: 'original' }],
    });
  },
);
