import { expect, test } from 'vitest';
import { VisitSession } from '../../../src/features/share-viewer/visitSession';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { PreferenceStore } from '../../../src/shared/preferences/preferenceStore';
import { Sync } from '../../../src/sync/sync';
import { listComments } from '../../support/comments';
import {
  createMemoryPreferenceStorage,
  createMemoryRecordStore,
} from '../../support/memoryStores';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';
import { createMemoryFiles } from '../support/memoryFiles';
import { queueComment } from '../support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

test("a guest's queue posts a comment with its attachment", async () => {
  const studio = await createStudio(server);
  const asset = await seedAsset(studio);
  const storage = { storageScope: 'guest', records: createMemoryRecordStore() };
  const session = new VisitSession({
    ...storage,
    token: (await createShare(studio, [asset])).token,
    gateApi: new ApiClient(server.url),
    preferences: new PreferenceStore(createMemoryPreferenceStorage()),
  });
  await session.openLink();
  await session.setGuestName('Rae');
  const files = createMemoryFiles({ isOffline: false });
  const { author } = session.store.getState().visit;
  const sync = new Sync({ ...storage, api: session.api, files, author });

  await queueComment({ sync, files }, asset, '', { fileNames: ['Logo.txt'] });
  await sync.refreshAll();
  expect(await listComments(studio.admin, asset)).toMatchObject([
    { authorName: 'Rae', attachments: [{ name: 'Logo.txt' }] },
  ]);
});
