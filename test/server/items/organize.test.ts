import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_FOLDER_DEPTH } from '../../../domain/limits';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { insertVersion } from '../../../server/src/features/versions/insertVersion';
import {
  createItemClient,
  listErrorCodes,
  listLivePaths,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let client;
let root;

beforeEach(async () => {
  client = createItemClient(studio);
  root = { id: studio.project.rootFolderId, path: [] };
});

const readChanges = (project = studio.project, cursor = '') =>
  studio.admin.get(`/projects/${project.id}/changes?cursor=${cursor}`);

const createProject = (workspaceId = studio.workspace.id) =>
  studio.admin.post('/projects', { workspaceId, name: 'Other' });

const editAsset = (asset, patch) =>
  studio.admin.patch(`/assets/${asset.id}`, {
    ...patch,
    updatedAt: new Date().toISOString(),
  });

describe('rename', () => {
  test('trims and normalizes the name', async () => {
    await client.rename(await seedAsset(studio), '  Cafe\u0301.mp4 ');
    expect(await listLivePaths(studio)).toEqual(['Caf\u00e9.mp4']);
  });

  test('may change only the case', async () => {
    await client.rename(await createFolder(studio, 'selects'), 'Selects');
    expect(await listLivePaths(studio)).toEqual(['Selects/']);
  });

  test("refuses a sibling's name across types and case", async () => {
    await createFolder(studio, 'Selects');
    await expect(
      client.rename(await seedAsset(studio), 'SELECTS'),
    ).rejects.toThrow('name_conflict');
  });

  test.each([
    [' ', 'Enter a name.'],
    ['a/b', "can't contain"],
    ['x'.repeat(121), 'Use 120 characters or fewer.'],
  ])('refuses the invalid name %#', async (name, message) => {
    await expect(client.rename(await seedAsset(studio), name)).rejects.toThrow(
      message,
    );
  });

  test('refuses the root folder', async () => {
    await expect(client.rename(root, 'Root')).rejects.toThrow('root_folder');
  });
});

describe('move', () => {
  test("sends the new paths of a folder's descendants in the change feed", async () => {
    const source = await createFolder(studio, 'A');
    const child = await createFolder(studio, 'B', source.id);
    const destination = await createFolder(studio, 'C');
    const { cursor } = await readChanges();
    await client.move([source], destination);
    const { folders } = await readChanges(studio.project, cursor);
    expect(folders.find(folder => folder.id === child.id).path).toEqual([
      root.id,
      destination.id,
      source.id,
    ]);
  });

  test('refuses a cycle, the root and a missing item, and moves the rest', async () => {
    const parent = await createFolder(studio, 'A');
    const child = await createFolder(studio, 'B', parent.id);
    const reply = await client.move(
      [parent, child, root, { id: randomUUID() }, await seedAsset(studio)],
      child,
    );
    expect(listErrorCodes(reply)).toEqual([
      'folder_cycle',
      'folder_cycle',
      'root_folder',
      'not_found',
      null,
    ]);
    expect(await listLivePaths(studio)).toEqual(['A/', 'A/B/', 'A/B/Clip.mp4']);
  });

  test('accepts only one of two simultaneous moves that form a cycle', async () => {
    const first = await createFolder(studio, 'A');
    const second = await createFolder(studio, 'B');
    const replies = await Promise.all([
      client.move([first], second),
      client.move([second], first),
    ]);
    expect(replies.flatMap(listErrorCodes).sort()).toEqual([
      'folder_cycle',
      null,
    ]);
  });

  test('keeps an item inside a folder that moves with it', async () => {
    const folder = await createFolder(studio, 'A');
    const asset = await seedAsset(studio, { folderId: folder.id });
    await client.move([asset, folder], await createFolder(studio, 'B'));
    expect(await listLivePaths(studio)).toEqual(['B/', 'B/A/', 'B/A/Clip.mp4']);
  });

  test('refuses a taken name by default', async () => {
    const folder = await createFolder(studio, 'A');
    await seedAsset(studio, { name: 'cut.MOV', folderId: folder.id });
    const reply = await client.move(
      [await seedAsset(studio, { name: 'Cut.mov' })],
      folder,
    );
    expect(listErrorCodes(reply)).toEqual(['name_conflict']);
  });

  test('with keepBoth, numbers only the item whose name is taken', async () => {
    const folder = await createFolder(studio, 'A');
    await seedAsset(studio, { name: 'Cut.mov', folderId: folder.id });
    const conflicting = await seedAsset(studio, { name: 'Cut.mov' });
    const free = await seedAsset(studio, { name: 'Cut (2).mov' });
    await client.move([conflicting, free], folder, { keepBoth: true });
    expect((await studio.admin.get(`/assets/${conflicting.id}`)).name).toBe(
      'Cut (3).mov',
    );
  });

  test('changes nothing when repeated', async () => {
    const reply = await client.move([await seedAsset(studio)], root, {
      keepBoth: true,
    });
    expect(listErrorCodes(reply)).toEqual([null]);
    expect(await listLivePaths(studio)).toEqual(['Clip.mp4']);
  });

  test('refuses another project as the destination', async () => {
    const { rootFolderId } = await createProject();
    await expect(
      client.move([await seedAsset(studio)], { id: rootFolderId }),
    ).rejects.toThrow('within their project');
  });

  test("treats another project's items as missing", async () => {
    const otherStudio = await createStudio(server);
    const reply = await client.move(
      [await seedAsset(otherStudio), await createFolder(otherStudio, 'A')],
      root,
    );
    expect(listErrorCodes(reply)).toEqual(['not_found', 'not_found']);
  });

  test('refuses a folder whose descendants would pass the depth limit', async () => {
    let deepest = root;
    for (let depth = 1; depth < MAX_FOLDER_DEPTH; depth += 1) {
      deepest = await createFolder(studio, 'Level', deepest.id);
    }
    const parent = await createFolder(studio, 'Parent');
    await createFolder(studio, 'Child', parent.id);
    const reply = await client.move(
      [parent, await createFolder(studio, 'Leaf')],
      deepest,
    );
    expect(listErrorCodes(reply)).toEqual(['too_deep', null]);
  });
});

describe('copy', () => {
  test("duplicates a folder's live contents", async () => {
    const folder = await createFolder(studio, 'Selects');
    const child = await createFolder(studio, 'Day 1', folder.id);
    await seedAsset(studio, { folderId: child.id });
    await client.delete([
      await seedAsset(studio, { name: 'Bad.mp4', folderId: child.id }),
    ]);
    await client.copy([folder], root, { keepBoth: true });
    expect(
      (await listLivePaths(studio)).filter(path => path.includes('(2)')),
    ).toEqual([
      'Selects (2)/',
      'Selects (2)/Day 1/',
      'Selects (2)/Day 1/Clip.mp4',
    ]);
  });

  test('takes the fields, and no comments or decisions', async () => {
    const field = await studio.admin.post('/fields', {
      workspaceId: studio.workspace.id,
      name: 'Scene',
      type: 'number',
    });
    const asset = await seedAsset(studio);
    const values = { status: 'approved', rating: 4, custom: { [field.id]: 7 } };
    await editAsset(asset, { ...values, addTags: ['hero'] });
    await studio.admin.post(`/assets/${asset.id}/comments`, {
      id: randomUUID(),
      text: 'Private',
    });
    const project = await createProject();
    await client.copy([asset], { id: project.rootFolderId });
    expect(await readChanges(project)).toMatchObject({
      assets: [{ ...values, tags: ['hero'] }],
      comments: [],
      decisions: [],
    });
  });

  test('shares the media of the newest version only', async () => {
    const asset = await seedAsset(studio);
    const { storageKey } = await seedAsset(studio);
    await writeProject(
      server.services,
      { projectId: studio.project.id, event: 'version.created' },
      write =>
        insertVersion(write, {
          assetId: asset.id,
          name: asset.name,
          mediaId: storageKey.split('/')[0],
          uploaderId: studio.admin.id,
        }),
    );
    const project = await createProject();
    await client.copy([asset], { id: project.rootFolderId });
    expect((await readChanges(project)).assets).toMatchObject([
      { storageKey, versionNumber: 1, olderVersions: [] },
    ]);
  });

  test('drops a user value that names someone outside the destination project', async () => {
    const field = await studio.admin.post('/fields', {
      workspaceId: studio.workspace.id,
      name: 'Owner',
      type: 'user',
    });
    const asset = await seedAsset(studio);
    await editAsset(asset, { custom: { [field.id]: studio.reviewer.id } });
    const project = await createProject();
    await client.copy([asset], { id: project.rootFolderId });
    expect((await readChanges(project)).assets[0].custom).toEqual({});
  });

  test('refuses a folder as its own destination', async () => {
    const folder = await createFolder(studio, 'A');
    expect(listErrorCodes(await client.copy([folder], folder))).toEqual([
      'folder_cycle',
    ]);
  });

  test('refuses another workspace as the destination', async () => {
    const workspace = await studio.admin.post('/workspaces', {
      name: 'Second',
    });
    const { rootFolderId } = await createProject(workspace.id);
    await expect(
      client.copy([await seedAsset(studio)], { id: rootFolderId }),
    ).rejects.toThrow('within their workspace');
  });
});
