// Records what this version stores, as a fixture that every later version must open:
//   npx tsx test/releases/recordRelease.ts
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { ApiActor } from '../../dev/apiActor';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import packageJson from '../../package.json';
import { createClip } from '../support/mediaFixtures';
import { runCommand } from '../support/runCommand';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { dumpServer } from './dumpServer';
import { recordBusyServer } from './recordBusyServer';
import { recordDevice } from './recordDevice';

const commit = await runCommand('git', ['rev-parse', '--short', 'HEAD']);
const OUTPUT_DIRECTORY = `test/releases/fixtures/${packageJson.version}-${String(commit).trim()}`;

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

/** A guest pins a comment and requests changes, after the reviewer's approval. */
async function createReviewedShare(server, { admin }, asset) {
  const share = await admin.post('/shares', {
    projectId: asset.projectId,
    assetIds: [asset.id],
    title: 'Round 1',
  });
  const visit = await server.anonymous.post(
    `/share-links/${share.token}/visits`,
    {},
  );
  const guest = new ApiActor(server.url, visit.visitToken);
  await guest.patch('/visit', { guestName: 'Guest' });
  for (const author of [guest, admin]) {
    await author.post(`/assets/${asset.id}/comments`, {
      id: randomUUID(),
      text: 'Pinned note',
      timecodeMs: 200,
      anchor: { x: 0.25, y: 0.5 },
    });
  }
  await guest.patch(`/assets/${asset.id}`, {
    status: 'rejected',
    updatedAt: new Date(),
  });
  return share;
}

const server = await startTestServer();
try {
  const studio = await createStudio(server);
  const asset = await createReviewedAsset(studio);
  const share = await createReviewedShare(server, studio, asset);
  const { folders, assets, comments, decisions } = await studio.admin.get(
    `/projects/${asset.projectId}/changes`,
  );
  const release = {
    email: studio.admin.email,
    share: { id: share.id, title: share.title, token: share.token },
    records: { folders, assets, comments, decisions },
    ...(await recordDevice(studio.admin, asset)),
  };
  await dumpServer(server, OUTPUT_DIRECTORY);
  await writeFile(
    `${OUTPUT_DIRECTORY}/release.json`,
    `${JSON.stringify(release, null, 2)}\n`,
  );
} finally {
  await server.stop();
}
await recordBusyServer(`${OUTPUT_DIRECTORY}/busy`);
