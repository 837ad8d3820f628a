import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { waitForProcessing } from '../../dev/uploadFile';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import { formatSrt } from '../support/captions';
import { runQueuedJobs } from '../support/runQueuedJobs';
import { TEST_PASSWORD } from '../support/studio';
import { FIXTURES_DIRECTORY, startReleaseServer } from './releaseServer';

const VERSION = '1.0.0-f34e0d1';
const BYTES = Buffer.from(formatSrt([[0, 1000, 'Hello']]));

test('a stored caption file joins its shared video, and waits for consent', async () => {
  const { email, records } = JSON.parse(
    readFileSync(`${FIXTURES_DIRECTORY}/${VERSION}/release.json`, 'utf8'),
  );
  const [video] = records.assets;
  const id = randomUUID();
  const { server, stopServer } = await startReleaseServer(
    VERSION,
    `insert into media (id, storage_key, size_bytes, kind, mime, file_extension, previews, processing, created_at)
     values ('${id}', '${id}/original', ${BYTES.length}, 'file', 'application/octet-stream', '.SRT',
       '${JSON.stringify(EMPTY_PREVIEWS)}', false, now());
     insert into assets (id, project_id, folder_id, version_id, name, name_key, search_key, revision, created_at, updated_at)
     values ('${id}', '${video.projectId}', '${video.folderId}', '${id}', 'Café cut.SRT', 'café cut.srt', '', 1, now(), now());
     insert into versions (id, asset_id, media_id, number, created_at) values ('${id}', '${id}', '${id}', 1, now());`,
  );
  onTestFinished(stopServer);
  await server.services.storage.writeObject(
    `${id}/original`,
    Readable.from(BYTES),
  );
  const { accessToken } = await server.anonymous.post('/auth/login', {
    email,
    password: TEST_PASSWORD,
  });
  const admin = new ApiActor(server.url, accessToken);

  await runQueuedJobs(server, 'link_stored_captions');
  await server.restartWorker();
  const { cueCount, cuesKey } = await waitForProcessing(admin, id);

  expect(cueCount).toBe(1);
  expect((await admin.get(`/assets/${video.id}`)).captionTracks).toMatchObject([
    { cuesKey, shareState: 'pending' },
  ]);
});
