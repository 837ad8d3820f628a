// Records what this version stores, as a fixture that every later version must open:
//   npx tsx test/releases/recordRelease.ts
import { randomUUID } from 'node:crypto';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { WebSocket } from 'ws';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import packageJson from '../../package.json';
import { ApiClient } from '../../src/shared/api/apiClient';
import {
  getProjectScope,
  META_SCOPE,
  OVERVIEW_SCOPE,
  QUEUE_SCOPE,
} from '../../src/sync/dependencies';
import { Sync } from '../../src/sync/sync';
import { createClip } from '../support/mediaFixtures';
import { createMemoryRecordStore } from '../support/memoryStores';
import { runCommand } from '../support/runCommand';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { FaultyNetwork } from '../sync/support/faultyNetwork';
import { createMemoryFiles } from '../sync/support/memoryFiles';

const OUTPUT_DIRECTORY = `test/releases/fixtures/${packageJson.version}`;

async function createReviewedAsset({ admin, reviewer, project, workspace }) {
  const clipPath = await createClip({ width: 64, height: 36 });
  const assetId = await uploadFile(admin, project.rootFolderId, clipPath, {
    name: 'Café cut.mp4',
  });
  await waitForProcessing(admin, assetId);
  const field = await admin.post('/fields', {
    workspaceId: workspace.id,
    name: 'Scene',
    type: 'number',
  });
  const updatedAt = new Date();
  await admin.patch(`/assets/${assetId}`, {
    addTags: ['hero'],
    custom: { [field.id]: 4 },
    updatedAt,
  });
  await reviewer.patch(`/assets/${assetId}`, { status: 'approved', updatedAt });
  await reviewer.post(`/assets/${assetId}/comments`, {
    id: randomUUID(),
    text: 'Hold this longer 🙏',
    timecodeMs: 500,
    annotation: {
      strokes: [
        {
          tool: 'arrow',
          color: '#ffd23f',
          points: [
            [0.1, 0.1],
            [0.6, 0.5],
          ],
        },
      ],
    },
  });
  return admin.get(`/assets/${assetId}`);
}

/** The store of a device that has cached the project and holds two unsent edits. */
async function recordDeviceStore(
  { admin },
  { id: assetId, projectId, versionId },
) {
  const records = createMemoryRecordStore();
  const network = new FaultyNetwork(Math.random);
  const api = new ApiClient(admin.serverUrl, {
    getToken: () => admin.token,
    renewToken: async () => {},
  });
  api.http.defaults.adapter = network.createAdapter(
    new AbortController().signal,
  );
  const author = {
    authorId: admin.id,
    authorName: admin.session.user.displayName,
    authorIsGuest: false,
  };
  const sync = new Sync({
    api,
    records,
    files: createMemoryFiles(network),
    author,
    storageScope: 'account',
    socketClass: WebSocket,
  });
  await sync.refreshOverview();
  await sync.pullProject(projectId);

  network.isOffline = true;
  await sync.enqueueEdit(projectId, {
    type: 'fields',
    targets: [{ assetId, versionId }],
    patch: { rating: 5 },
  });
  await sync.enqueueEdit(projectId, {
    type: 'createComment',
    assetId,
    request: { id: randomUUID(), versionId, text: 'Unsent note' },
  });

  const scopes = [
    META_SCOPE,
    QUEUE_SCOPE,
    OVERVIEW_SCOPE,
    getProjectScope(projectId),
  ];
  return Promise.all(
    scopes.map(async scope => ({
      scope,
      records: await records.readScope(`account/${scope}`),
    })),
  );
}

const server = await startTestServer();
try {
  const studio = await createStudio(server);
  const asset = await createReviewedAsset(studio);
  const share = await studio.admin.post('/shares', {
    projectId: asset.projectId,
    assetIds: [asset.id],
    title: 'Round 1',
  });
  const { folders, assets, comments, decisions } = await studio.admin.get(
    `/projects/${asset.projectId}/changes`,
  );
  const release = {
    email: studio.admin.email,
    share: { id: share.id, title: share.title, token: share.token },
    records: { folders, assets, comments, decisions },
    deviceStore: await recordDeviceStore(studio, asset),
  };
  const dump = await runCommand('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-comments',
    '--exclude-schema=graphile_worker',
    server.variables.DATABASE_URL,
  ]);

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await cp(server.storageDirectory, `${OUTPUT_DIRECTORY}/storage`, {
    recursive: true,
  });
  // Without comments and psql's own commands, the dump runs as one query.
  await writeFile(
    `${OUTPUT_DIRECTORY}/database.sql`,
    String(dump).replace(/^(--.*|\\.*)?\n/gm, ''),
  );
  await writeFile(
    `${OUTPUT_DIRECTORY}/release.json`,
    `${JSON.stringify(release, null, 2)}\n`,
  );
} finally {
  await server.stop();
}
