import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { beforeEach, expect, test } from 'vitest';
import { MAX_BULK_ITEMS } from '../../../domain/limits';
import { exportSelections } from '../../../server/src/features/exports/tables';
import {
  requestArchiveLink,
  requestPlacement,
} from '../../../src/features/folders/api/itemApi';
import {
  fetchRestorableDeletions,
  requestDeletion,
  requestRestore,
} from '../../../src/features/folders/api/trashApi';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { sendAssetEdit } from '../../../src/sync/fieldEdits';
import {
  listErrorCodes,
  listLivePaths,
  seedStoredAssets,
  toRef,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;

beforeEach(async () => {
  studio = await createStudio(server);
});

const createApi = user =>
  new ApiClient(server.url, { getToken: () => user.token });
const countDone = results => results.filter(result => !result.error).length;

test('the server refuses each action one item past the limit', async () => {
  const ids = Array.from({ length: MAX_BULK_ITEMS + 1 }, () => randomUUID());
  const items = ids.map(id => toRef({ id }));
  const folderId = studio.project.rootFolderId;
  const bodiesByPath = {
    'items/move': { items, folderId },
    'items/copy': { items, folderId },
    'items/delete': { items },
    'trash/restore': { deletionIds: ids },
    exports: { items },
    'field-edits': {
      targets: ids.map(assetId => ({ assetId })),
      patch: { rating: 1 },
      updatedAt: new Date().toISOString(),
    },
  };
  for (const [path, body] of Object.entries(bodiesByPath)) {
    await expect(
      studio.admin.post(`/projects/${studio.project.id}/${path}`, body),
    ).rejects.toThrow('up to 5,000 items');
  }
});

test('the app splits each action into requests at the limit', async () => {
  const count = MAX_BULK_ITEMS + 1;
  const api = createApi(studio.admin);
  const { id: projectId, rootFolderId } = studio.project;
  const records = await seedStoredAssets(studio, count);
  const items = records.map(toRef);
  const folder = await createFolder(studio, 'A');

  const edited = await sendAssetEdit(api, {
    type: 'fields',
    id: randomUUID(),
    projectId,
    targets: records.map(({ id }) => ({ assetId: id })),
    patch: { status: 'approved', rating: 5, addTags: ['hero'] },
    createdAt: new Date().toISOString(),
  });
  const moved = await requestPlacement(api, projectId, 'move', {
    items,
    folderId: folder.id,
  });
  const copied = await requestPlacement(api, projectId, 'copy', {
    items,
    folderId: rootFolderId,
  });
  const { results: deleted, deletionIds } = await requestDeletion(
    api,
    projectId,
    items,
  );
  expect(await fetchRestorableDeletions(api, projectId)).toHaveLength(count);
  const { results: restored } = await requestRestore(
    api,
    projectId,
    deletionIds,
  );
  const link = await requestArchiveLink(api, projectId, items);

  expect([edited, moved, copied, deleted, restored].map(countDone)).toEqual(
    Array(5).fill(count),
  );
  expect(await listLivePaths(studio)).toHaveLength(2 * count + 1);
  const selections = await server.db.select().from(exportSelections);
  expect(selections.find(({ id }) => id === link.id).items).toHaveLength(count);
});

test('a refused request becomes the result of each of its items', async () => {
  const items = [await seedAsset(studio), await seedAsset(studio)].map(toRef);
  const reply = await requestDeletion(
    createApi(studio.reviewer),
    studio.project.id,
    items,
  );
  expect(listErrorCodes(reply)).toEqual(['forbidden', 'forbidden']);
});

test('offline, a restore is reported as not sent', async () => {
  const api = createApi(studio.admin);
  api.setOnline(false);
  const reply = await requestRestore(api, studio.project.id, [randomUUID()]);
  expect(listErrorCodes(reply)).toEqual(['not_sent']);
});

test('a connection that was lost unnoticed is reported as not sent', async () => {
  const api = createApi(studio.admin);
  api.http.defaults.adapter = () => Promise.reject(new AxiosError());
  const reply = await requestRestore(api, studio.project.id, [randomUUID()]);
  expect(listErrorCodes(reply)).toEqual(['not_sent']);
});

test('only the batch that got no reply is unconfirmed', async () => {
  const api = createApi(studio.admin);
  api.http.interceptors.response.use(response =>
    response.config.method === 'post'
      ? Promise.reject(new AxiosError())
      : response,
  );
  const items = Array.from({ length: MAX_BULK_ITEMS + 1 }, () =>
    toRef({ id: randomUUID() }),
  );
  const reply = await requestDeletion(api, studio.project.id, items);
  expect(listErrorCodes(reply).slice(-2)).toEqual(['unconfirmed', 'not_sent']);
});
