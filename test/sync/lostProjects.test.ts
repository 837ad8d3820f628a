import { beforeEach, expect, test, vi } from 'vitest';
import {
  createMemoryPreferenceStorage,
  createMemoryRecordStore,
} from '../support/memoryStores';
import { clearLostProjects } from '../../src/app/clearLostProjects';
import { DraftStore } from '../../src/features/comments/drafts/draftStore';
import { getRecentTagsKey } from '../../src/features/fields/hooks/useRecentTags';
import { isAccepted } from '../../src/features/transfers/queue/upload';
import { PreferenceStore } from '../../src/shared/preferences/preferenceStore';
import { setUpTestServer } from '../support/setUpTestServer';
import { hangUntilAborted } from './support/memoryFiles';
import { SMALL_FILE, startUploader } from './transfers/uploaderSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio, app, stores;

beforeEach(async () => {
  ({ studio, app } = await startUploader(server));
  stores = {
    device: { notifier: { clearNotifications: vi.fn() } },
    storageScope: 'jo',
    preferences: new PreferenceStore(createMemoryPreferenceStorage()),
    drafts: new DraftStore(createMemoryRecordStore(), 'jo'),
    uploadQueue: app.queue,
  };
});

const clearProject = () => clearLostProjects(stores, [studio.project.id]);

test('a finished upload is cleared', async () => {
  await app.enqueueFiles([SMALL_FILE]);
  await app.waitForUpload(isAccepted);
  await clearProject();
  expect(app.listUploads()).toEqual([]);
});

test('an unfinished upload is kept', async () => {
  app.files.interceptSend = hangUntilAborted;
  await app.enqueueFiles([SMALL_FILE]);
  await clearProject();
  expect(app.listUploads()).toHaveLength(1);
});

test("only the lost project's recent tags are cleared", async () => {
  const { preferences } = stores;
  const keys = [studio.project.id, 'kept'].map(id =>
    getRecentTagsKey('jo', id),
  );
  await Promise.all(keys.map(key => preferences.writeValue(key, ['hero'])));
  await clearProject();
  expect(keys.map(key => preferences.store.getState()[key])).toEqual([
    null,
    '["hero"]',
  ]);
});

test('system notifications are cleared', async () => {
  await clearProject();
  expect(stores.device.notifier.clearNotifications).toHaveBeenCalledOnce();
});
