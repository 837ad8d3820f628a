// A child process of the phone tests: the real server, with one small asset of each kind.
import { randomUUID } from 'node:crypto';
import bundleServer from '../../../../scripts/bundleServer';
import { renderSound } from '../../../../dev/demo/media/renderSound';
import { renderStill } from '../../../../dev/demo/media/renderStill';
import { uploadFile, waitForProcessing } from '../../../../dev/uploadFile';
import { requestApproval } from '../../../support/approvalSteps';
import { createClip } from '../../../support/mediaFixtures';
import {
  createStudio,
  seedAsset,
  TEST_PASSWORD,
} from '../../../support/studio';
import { takeSignInMail } from '../../../support/teamSteps';
import { startTestServer } from '../../../support/testServer';
import { seedVersion } from '../../../support/versions';

await bundleServer();
const server = await startTestServer();
process.on('disconnect', () => server.stop().then(() => process.exit()));
const studio = await createStudio(server);
const { admin, member, project, workspace } = studio;

async function createAsset(name: string, source: string | Uint8Array) {
  const id = await uploadFile(admin, project.rootFolderId, source, { name });
  await waitForProcessing(admin, id);
  await member.post(`/assets/${id}/comments`, {
    id: randomUUID(),
    text: `A note on ${name.split('.')[0]}`,
  });
  return id;
}

const [videoId, imageId, audioId] = await Promise.all([
  createAsset('Clip.mp4', await createClip()),
  createAsset('Still.jpg', await renderStill(1, { width: 320, height: 180 })),
  createAsset('Sound.wav', renderSound(1, 2)),
]);
const { storageKey } = await admin.get(`/assets/${videoId}`);
const recut = await seedVersion(
  studio,
  await seedAsset(studio, {
    name: 'Trailer.mp4',
    mediaId: storageKey.split('/')[0],
  }),
);
await admin.post('/fields', {
  workspaceId: workspace.id,
  name: 'Due',
  type: 'date',
});
const share = await admin.post('/shares', {
  projectId: project.id,
  assetIds: [videoId, imageId],
  title: 'Round 1',
});
await admin.post(`/assets/${imageId}/comments`, {
  id: randomUUID(),
  text: 'Does this crop work?',
  shareId: share.id,
});
const request = await requestApproval(member, [{ id: audioId }], [admin], {
  dueAt: new Date(),
});

const INVITEE_EMAIL = 'rae+ads@client.example';
const inviteShare = await admin.post('/shares', {
  projectId: project.id,
  assetIds: [imageId],
  title: 'Legal review',
  visibility: 'invite',
  invitees: [INVITEE_EMAIL],
});
takeSignInMail(server.mailbox, INVITEE_EMAIL).then(mail => process.send(mail));

process.send({
  url: server.url,
  email: admin.email,
  password: TEST_PASSWORD,
  session: admin.session,
  adminToken: admin.token,
  memberToken: member.token,
  ids: {
    workspace: workspace.id,
    project: project.id,
    video: videoId,
    image: imageId,
    audio: audioId,
    recut: recut.id,
    request: request.id,
    share: share.id,
    shareToken: share.token,
    inviteToken: inviteShare.token,
  },
});
