import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { ApiActor } from '../../dev/apiActor';
import { computeDigest, uploadFile } from '../../dev/uploadFile';
import { createStill } from '../support/mediaFixtures';
import { createStudio } from '../support/studio';
import { startTestServer } from '../support/testServer';
import { dumpServer } from './dumpServer';
import { recordEditQueue } from './recordDevice';

const PASSCODE = 'it’s on';

async function listJobs({ db }) {
  const { rows } = await db.execute(sql`
    select identifier, payload, key
    from graphile_worker._private_jobs as jobs
    join graphile_worker._private_tasks as tasks on tasks.id = task_id
    order by jobs.id`);
  return rows;
}

/** Stops the worker once only delayed mail remains. */
async function drainWorker(server) {
  const isDelayed = job => job.identifier === 'send_notification_mail';
  while (!(await listJobs(server)).every(isDelayed)) {
    await setTimeout(100);
  }
  await server.restartWorker([]);
}

function postComment(actor, assetId: string, text: string, fields = {}) {
  const body = { id: randomUUID(), text, ...fields };
  return actor.post(`/assets/${assetId}/comments`, body);
}

async function postAttachment(actor, assetId: string, image: Buffer) {
  const key = randomUUID();
  await actor.put(`/assets/${assetId}/attachments/${key}`, image);
  const attachments = [{ key, name: 'Reference.png' }];
  await postComment(actor, assetId, 'Like this', { attachments });
  return key;
}

/** A still in a folder, with a removed third version, and a deleted folder. */
async function createItems({ admin, project }, image: Buffer) {
  const createFolder = (name: string) =>
    admin.post('/folders', { parentId: project.rootFolderId, name });
  const folder = await createFolder('カメラ');
  const name = 'Poster.png';
  const assetId = await uploadFile(admin, folder.id, image, { name });
  await uploadFile(admin, folder.id, image, { name, assetId });
  await uploadFile(admin, folder.id, image, { name, assetId });
  const removed = await postComment(admin, assetId, 'On the third version');
  await admin.delete(`/versions/${removed.versionId}`);

  const { id } = await createFolder('Outtakes');
  await uploadFile(admin, id, Buffer.from('Take 1'), { name: 'Log.txt' });
  await admin.post(`/projects/${project.id}/items/delete`, {
    items: [{ type: 'folder', id }],
  });
  return { assetId, folderId: folder.id };
}

async function createSettings({ admin, member, project, workspace }, assetId) {
  const field = await admin.post('/fields', {
    workspaceId: workspace.id,
    name: 'Scene',
    type: 'text',
  });
  await admin.patch(`/assets/${assetId}`, {
    addTags: ['draft'],
    custom: { [field.id]: 'Summit' },
    updatedAt: new Date(),
  });
  await admin.patch('/notification-prefs/comment', { email: true });
  await member.put(`/projects/${project.id}/mute`, { muted: true });
  return field.id;
}

async function createVisitedShare({ server, admin, project }, assetId) {
  const share = await admin.post('/shares', {
    projectId: project.id,
    assetIds: [assetId],
    title: 'Round 1',
    passcode: PASSCODE,
    allowDownload: true,
  });
  const { visitToken } = await server.anonymous.post(
    `/share-links/${share.token}/visits`,
    { passcode: PASSCODE },
  );
  const guest = new ApiActor(server.url, visitToken);
  await guest.patch('/visit', { guestName: 'Rae' });
  await postComment(guest, assetId, 'Brighter', { anchor: { x: 0.5, y: 0.5 } });
  await guest.patch(`/assets/${assetId}`, {
    status: 'approved',
    updatedAt: new Date(),
  });
  return { share, guest };
}

/** With no worker, each of these leaves a job in the queue. */
async function queueJobs(studio, assetId: string, image: Buffer) {
  const { server, admin, member, reviewer, project, workspace } = studio;
  await server.anonymous.post('/auth/email-link', { email: member.email });
  await admin.post(`/workspaces/${workspace.id}/members`, {
    emails: ['editor@studio.example'],
    role: 'member',
  });
  await admin.post('/shares', {
    projectId: project.id,
    assetIds: [assetId],
    title: 'Agency',
    visibility: 'invite',
    invitees: ['client@agency.example'],
  });
  await postComment(admin, assetId, '@Alex Lund Your turn', {
    mentionedUserIds: [reviewer.id],
  });
  const field = await admin.post('/fields', {
    workspaceId: workspace.id,
    name: 'Obsolete',
    type: 'text',
  });
  await admin.delete(`/fields/${field.id}`);
  await member.put('/me/avatar', image);
  const attachmentKey = await postAttachment(member, assetId, image);
  await member.patch('/me', { displayName: 'Mika Berg' });
  const pendingAssetId = await uploadFile(member, project.rootFolderId, image, {
    name: 'Pending.png',
  });
  return { attachmentKey, assetId: pendingAssetId };
}

async function uploadWithoutCompleting({ admin, project }, text: string) {
  const { id } = await admin.post('/uploads', {
    folderId: project.rootFolderId,
    name: 'Unfinished.txt',
    sizeBytes: text.length,
  });
  await admin.put(`/uploads/${id}/chunks/0`, Buffer.from(text));
  return { id, text, checksum: computeDigest(computeDigest(text)) };
}

async function createLinks({ admin, project }, { assetId, folderId }, key) {
  const items = [{ type: 'folder', id: folderId }];
  const requestUrl = async (path: string, body = {}) =>
    (await admin.post(path, body)).url;
  return {
    original: await requestUrl(`/assets/${assetId}/download-link`),
    attachment: await requestUrl(`/attachments/${key}/download-link`),
    zip: await requestUrl(`/projects/${project.id}/exports`, { items }),
    notes: await requestUrl(`/assets/${assetId}/notes-link`, { format: 'csv' }),
    folderNotes: await requestUrl(`/projects/${project.id}/notes-link`, {
      items,
    }),
    avatar: (await admin.get('/me')).avatarUrl,
  };
}

async function readReplies(actor, role: string, paths: string[]) {
  const replies = [];
  for (const path of paths) {
    replies.push({ role, path, body: await actor.get(path) });
  }
  return replies;
}

async function buildRecording(server) {
  const studio = await createStudio(server);
  const { admin, member, project, workspace } = studio;
  const image = await readFile(
    await createStill({ name: 'Small.png', width: 32, height: 18 }),
  );
  const items = await createItems(studio, image);
  const { assetId } = items;
  const fieldId = await createSettings(studio, assetId);
  const { share, guest } = await createVisitedShare(studio, assetId);
  const attachmentKey = await postAttachment(admin, assetId, image);
  const editedComment = await postComment(admin, assetId, 'To edit');
  const deletedComment = await postComment(admin, assetId, 'To delete');
  await admin.put('/me/avatar', image);
  await drainWorker(server);

  const readByAll = [
    '/overview',
    `/assets/${assetId}`,
    `/assets/${assetId}/comments`,
    `/projects/${project.id}/changes`,
  ];
  return {
    ...items,
    secret: server.variables.SECRET,
    projectId: project.id,
    fieldId,
    share: { token: share.token, passcode: PASSCODE },
    sessions: {
      admin: admin.session,
      member: member.session,
      reviewer: studio.reviewer.session,
    },
    visitToken: guest.token,
    pending: await queueJobs(studio, assetId, image),
    upload: await uploadWithoutCompleting(studio, 'Shot list'),
    links: await createLinks(studio, items, attachmentKey),
    notesCsv: String(await admin.get(`/assets/${assetId}/notes?format=csv`)),
    replies: [
      ...(await readReplies(guest, 'guest', [...readByAll, '/visit'])),
      ...(await readReplies(admin, 'admin', [
        ...readByAll,
        '/me',
        '/projects',
        '/workspaces',
        '/shares',
        '/notifications',
        '/notifications/unread-count',
        '/notification-prefs',
        '/search?q=カメラ',
        '/search?q=ter',
        `/shares/${share.id}`,
        `/workspaces/${workspace.id}/members`,
        `/projects/${project.id}/trash`,
        `/assets/${assetId}/share-audiences`,
        `/fields/${fieldId}/usage`,
      ])),
    ],
    deviceStore: await recordEditQueue(
      admin,
      await admin.get(`/assets/${assetId}`),
      { fieldId, editedId: editedComment.id, deletedId: deletedComment.id },
    ),
    jobs: await listJobs(server),
    openApi: await server.anonymous.get('/openapi.json'),
    recordedAtMs: Date.now(),
  };
}

/** A server stopped in the middle of its work: rows in every table, queued jobs, and tokens and links in use. */
export async function recordBusyServer(directory: string) {
  const server = await startTestServer();
  try {
    const recording = await buildRecording(server);
    await dumpServer(server, directory);
    await writeFile(
      `${directory}/recording.json.gz`,
      gzipSync(JSON.stringify(recording)),
    );
  } finally {
    await server.stop();
  }
}
