import { randomUUID } from 'node:crypto';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { seedGuestCode } from '../../support/guestSteps';
import { createOtherProject, deleteProject } from '../../support/projectSteps';
import { createKey, createWebhook } from '../../support/scriptingSteps';
import { createShare } from '../../support/shareSteps';
import { createEmail, seedAsset, TEST_PASSWORD } from '../../support/studio';
import { seedVersion } from '../../support/versions';
import { createName, FILE_BYTES } from './scene';

const ADMIN = ['admin'];
const TEAM = [...ADMIN, 'member'];
const MEMBERS = [...TEAM, 'reviewer'];
const VIEWERS = [...MEMBERS, 'visitor'];
/** A `sender` is the visitor of a link that takes files. */
const UPLOADERS = [...TEAM, 'sender'];
const USERS = [...MEMBERS, 'outsider'];
export const EVERYONE = [...USERS, 'visitor', 'nobody'];
/** The credential is in the request itself: with a forged one, no bearer token helps. */
const NO_ONE = [];

const FORGED_TOKEN = `${randomUUID()}.forged`;
const getNow = () => new Date().toISOString();

const buildPictureBytes = () =>
  Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...FILE_BYTES]);
const buildEmptyRequest = () => ({});
const buildForgedLink = () => ({ token: FORGED_TOKEN });
const sendBody = buildBody => async (scene, caller) => ({
  body: await buildBody(scene, caller),
});

function targetRecord(getRecord) {
  return (buildBody = () => undefined) =>
    async (scene, caller) => ({
      id: (await getRecord(scene, caller)).id,
      body: await buildBody(scene),
    });
}

const targetAsset = targetRecord(scene => scene.asset);
const targetEncodedVideo = targetRecord(scene => {
  const previews = {
    ...EMPTY_PREVIEWS,
    renditions: [{ label: '360p', key: `${randomUUID()}/360p.mp4` }],
    frameTiming: { rateNumerator: 25, rateDenominator: 1, frameCount: 25 },
  };
  return seedAsset(scene, { name: createName(), media: { previews } });
});
const targetProject = targetRecord(scene => scene.project);
const targetDeletedProject = targetRecord(async scene => {
  const other = await createOtherProject(scene);
  await deleteProject(other);
  return other.project;
});
const targetDeletion = targetProject(async scene => ({
  deletionIds: (await scene.createDeletion()).deletionIds,
}));
const targetWorkspace = targetRecord(scene => scene.workspace);
const targetField = targetRecord(scene => scene.createField());
const targetCollection = targetRecord(scene => scene.createCollection());
const targetInvitation = targetRecord(scene => scene.createInvitation());
const targetInvitationForAdmin = targetRecord(scene =>
  scene.createInvitationForAdmin(),
);
const targetShare = targetRecord(scene => createShare(scene, [scene.asset]));
const targetComment = targetRecord((scene, caller) =>
  scene.createComment(caller),
);
const targetUpload = targetRecord((scene, caller) =>
  scene.createUpload(caller),
);
const targetAttachment = (scene, caller) =>
  scene.createPostedAttachment(caller);
const targetReviewer = async scene => ({
  id: scene.project.id,
  memberId: (await scene.createInvitation()).id,
});

/** The test server's own address, so that a test delivery reaches nothing else. */
function allowOwnUrl({ server }) {
  server.services.settings.WEBHOOK_ALLOW = [new URL(server.url).host];
  return `${server.url}/health`;
}
const targetWebhook = targetRecord(scene =>
  createWebhook(scene, allowOwnUrl(scene)),
);

const targetVersion = async scene => {
  const asset = await scene.admin.get(
    `/assets/${(await scene.createItem()).id}`,
  );
  return { id: (await seedVersion(scene, asset)).versionId };
};

const targetApprovalRequest = targetRecord(async scene => {
  const { admin, reviewer } = scene;
  const asset = await seedAsset(scene, { name: createName() });
  const request = await admin.post('/approval-requests', {
    assetIds: [asset.id],
    approvers: [reviewer.email],
  });
  await seedVersion(scene, asset);
  return request;
});

const buildCaptionTrack = async scene => {
  const file = await seedAsset(scene, {
    name: `${createName()}.srt`,
    media: { kind: 'file', fileExtension: '.srt' },
  });
  return { id: scene.asset.versionId, body: { assetId: file.id } };
};
const targetCaptionTrack = targetRecord(async scene => {
  const { id, body } = await buildCaptionTrack(scene);
  await scene.admin.post(`/versions/${id}/caption-tracks`, body);
  return (await scene.admin.get(`/assets/${scene.asset.id}`)).captionTracks[0];
});

const buildGuestProof = async ({ server, callers }) => ({
  code: await seedGuestCode(server, callers.visitor.visitId, 'rae@example.com'),
});
const buildItemList = async scene => ({ items: [await scene.createItem()] });
const buildRenameList = async scene => ({
  items: [{ ...(await scene.createItem()), name: createName() }],
});
const targetOwnRename = async (scene, caller) => {
  const path = `/projects/${scene.project.id}/items/bulk-rename`;
  const author = caller === scene.member ? caller : scene.admin;
  const { renameId } = await author.post(path, await buildRenameList(scene));
  return { id: scene.project.id, body: { renameId } };
};
const buildTransfer = async scene => ({
  ...(await buildItemList(scene)),
  folderId: (await scene.createFolder()).id,
  keepBoth: true,
});

/** For each route: who may call it with default settings, and how to build a valid request. */
export const ROUTE_CASES = {
  'GET /health': [EVERYONE, buildEmptyRequest],
  'GET /openapi.json': [EVERYONE, buildEmptyRequest],
  'GET /.well-known/apple-app-site-association': [EVERYONE, buildEmptyRequest],
  'GET /.well-known/assetlinks.json': [EVERYONE, buildEmptyRequest],

  'POST /auth/login': [
    EVERYONE,
    sendBody(({ admin }) => ({ email: admin.email, password: TEST_PASSWORD })),
  ],
  'POST /auth/email-link': [
    EVERYONE,
    sendBody(() => ({ email: createEmail() })),
  ],
  'POST /auth/verify': [NO_ONE, sendBody(() => ({ token: FORGED_TOKEN }))],
  'POST /auth/refresh': [
    NO_ONE,
    sendBody(() => ({ refreshToken: FORGED_TOKEN })),
  ],
  'POST /auth/logout': [USERS, buildEmptyRequest],
  'POST /auth/logout-all': [USERS, buildEmptyRequest],
  'GET /me': [USERS, buildEmptyRequest],
  'PATCH /me': [USERS, sendBody(() => ({ displayName: 'Sam' }))],
  'DELETE /me': [USERS, buildEmptyRequest],
  'PUT /me/password': [
    USERS,
    sendBody(() => ({
      password: 'another long password',
      currentPassword: TEST_PASSWORD,
    })),
  ],
  'PUT /me/avatar': [USERS, sendBody(buildPictureBytes)],
  'DELETE /me/avatar': [USERS, buildEmptyRequest],
  'GET /avatars/:id/avatar.jpg': [NO_ONE, () => ({ id: randomUUID() })],

  'GET /overview': [[...USERS, 'visitor'], buildEmptyRequest],
  'GET /search': [
    USERS,
    () => ({ query: { q: 'clip', type: 'asset', offset: 0 } }),
  ],
  'GET /workspaces': [USERS, buildEmptyRequest],
  'POST /workspaces': [USERS, sendBody(() => ({ name: 'Studio' }))],
  'PUT /workspaces/:id/logo': [ADMIN, targetWorkspace(buildPictureBytes)],
  'DELETE /workspaces/:id/logo': [ADMIN, targetWorkspace()],
  'GET /logos/:id/logo.png': [NO_ONE, () => ({ id: randomUUID() })],
  'PATCH /workspaces/:id': [ADMIN, targetWorkspace(() => ({ name: 'Studio' }))],
  'GET /workspaces/:id/members': [ADMIN, targetWorkspace()],
  'POST /workspaces/:id/members': [
    ADMIN,
    targetWorkspace(() => ({ emails: [createEmail()], role: 'member' })),
  ],
  'POST /workspaces/:id/leave': [MEMBERS, targetWorkspace()],
  'PATCH /members/:id': [ADMIN, targetInvitation(() => ({ role: 'member' }))],
  'DELETE /members/:id': [ADMIN, targetInvitation()],
  'GET /members/:id/live-shares': [ADMIN, targetInvitation()],
  'GET /me/live-shares': [
    USERS,
    scene => ({ query: { workspaceId: scene.workspace.id } }),
  ],
  'POST /members/:id/resend': [ADMIN, targetInvitation()],
  'POST /invitations/:id/accept': [ADMIN, targetInvitationForAdmin()],
  'POST /invitations/:id/decline': [ADMIN, targetInvitationForAdmin()],

  'GET /workspaces/:id/api-keys': [ADMIN, targetWorkspace()],
  'POST /api-keys': [
    ADMIN,
    sendBody(({ workspace, project }) => ({
      workspaceId: workspace.id,
      projectId: project.id,
      name: 'Render farm',
      readOnly: true,
    })),
  ],
  'DELETE /api-keys/:id': [ADMIN, targetRecord(scene => createKey(scene))()],
  'GET /workspaces/:id/webhooks': [ADMIN, targetWorkspace()],
  'POST /webhooks': [
    ADMIN,
    sendBody(scene => ({
      workspaceId: scene.workspace.id,
      url: allowOwnUrl(scene),
      events: ['comment.created'],
    })),
  ],
  'PATCH /webhooks/:id': [
    ADMIN,
    targetWebhook(() => ({ format: 'text', enabled: true })),
  ],
  'DELETE /webhooks/:id': [ADMIN, targetWebhook()],
  'GET /webhooks/:id/deliveries': [ADMIN, targetWebhook()],
  'POST /webhooks/:id/test': [ADMIN, targetWebhook()],
  'PUT /projects/:id/files/:path{.+}': [
    TEAM,
    ({ project }) => ({
      id: project.id,
      path: 'Scripts/Script.txt',
      query: { newVersion: true },
      body: FILE_BYTES,
    }),
  ],

  'POST /fields': [
    ADMIN,
    sendBody(({ workspace }) => ({
      workspaceId: workspace.id,
      name: createName(),
      type: 'select',
      options: ['Day'],
    })),
  ],
  'PATCH /fields/:id': [ADMIN, targetField(() => ({ name: createName() }))],
  'DELETE /fields/:id': [ADMIN, targetField()],
  'GET /fields/:id/usage': [ADMIN, targetField()],
  'PUT /workspaces/:id/field-order': [
    ADMIN,
    targetWorkspace(async scene => ({
      fieldIds: [(await scene.createField()).id],
    })),
  ],

  'GET /projects': [USERS, buildEmptyRequest],
  'POST /projects': [
    ADMIN,
    sendBody(({ workspace }) => ({
      workspaceId: workspace.id,
      name: 'Spot A',
    })),
  ],
  'GET /projects/:id': [MEMBERS, targetProject()],
  'PATCH /projects/:id': [
    ADMIN,
    targetProject(() => ({ name: 'Spot B', membersCanShare: false })),
  ],
  'DELETE /projects/:id': [ADMIN, targetProject()],
  'POST /projects/:id/restore': [
    ADMIN,
    targetDeletedProject(() => ({ restoreShares: true })),
  ],
  'POST /projects/:id/purge': [ADMIN, targetDeletedProject()],
  'GET /projects/:id/purge-preview': [ADMIN, targetProject()],
  'GET /projects/:id/share-counts': [ADMIN, targetProject()],
  'GET /workspaces/:id/storage': [ADMIN, targetWorkspace()],
  'GET /projects/:id/activity': [
    ADMIN,
    ({ project }) => ({
      id: project.id,
      query: { category: 'access', cursor: 1000 },
    }),
  ],
  'GET /projects/:id/activity.csv': [ADMIN, targetProject()],
  'POST /projects/:id/activity-link': [
    ADMIN,
    targetProject(() => ({ category: 'upload' })),
  ],
  'GET /activity-exports/:token': [NO_ONE, buildForgedLink],
  'GET /projects/:id/changes': [
    VIEWERS,
    ({ project }) => ({ id: project.id, query: { limit: 10, cursor: '' } }),
  ],
  'PUT /projects/:id/reviewers/:memberId': [ADMIN, targetReviewer],
  'DELETE /projects/:id/reviewers/:memberId': [ADMIN, targetReviewer],

  'POST /projects/:id/collections': [
    TEAM,
    targetProject(({ project }) => ({
      name: createName(),
      folderId: project.rootFolderId,
      filter: {
        nameText: 'take',
        tags: ['hero'],
        createdAt: { min: getNow() },
      },
      view: { sortField: 'rating' },
    })),
  ],
  'PATCH /collections/:id': [
    TEAM,
    targetCollection(() => ({ name: createName() })),
  ],
  'DELETE /collections/:id': [TEAM, targetCollection()],

  'POST /folders': [
    TEAM,
    sendBody(({ project }) => ({
      parentId: project.rootFolderId,
      name: createName(),
    })),
  ],
  'POST /projects/:id/items/rename': [
    TEAM,
    targetProject(async scene => ({
      ...(await scene.createItem()),
      name: createName(),
    })),
  ],
  'POST /folders/tree': [
    TEAM,
    sendBody(({ project }) => ({
      parentId: project.rootFolderId,
      paths: [[createName()]],
    })),
  ],
  'POST /projects/:id/items/bulk-rename': [
    TEAM,
    targetProject(buildRenameList),
  ],
  'POST /projects/:id/items/bulk-rename/undo': [TEAM, targetOwnRename],
  'POST /projects/:id/asset-lists': [
    MEMBERS,
    targetProject(async scene => ({
      ...(await buildItemList(scene)),
      format: 'csv',
    })),
  ],
  'GET /asset-lists/:token': [NO_ONE, buildForgedLink],
  'POST /projects/:id/items/move': [TEAM, targetProject(buildTransfer)],
  'POST /projects/:id/items/copy': [TEAM, targetProject(buildTransfer)],
  'POST /projects/:id/items/delete': [TEAM, targetProject(buildItemList)],
  'GET /projects/:id/trash': [
    TEAM,
    ({ project }) => ({ id: project.id, query: { limit: 10 } }),
  ],
  'POST /projects/:id/trash/restore': [TEAM, targetDeletion],
  'POST /projects/:id/trash/purge-preview': [ADMIN, targetDeletion],
  'POST /projects/:id/trash/purge': [ADMIN, targetDeletion],
  'POST /projects/:id/exports': [TEAM, targetProject(buildItemList)],
  'GET /exports/:token': [NO_ONE, buildForgedLink],

  'DELETE /versions/:id': [TEAM, targetVersion],
  'POST /versions/:id/restore': [TEAM, targetVersion],
  'POST /versions/:id/unstack': [TEAM, targetVersion],
  'POST /versions/:id/caption-tracks': [TEAM, buildCaptionTrack],
  'PATCH /caption-tracks/:id': [
    ADMIN,
    targetCaptionTrack(() => ({ isShared: true })),
  ],
  'DELETE /caption-tracks/:id': [TEAM, targetCaptionTrack()],
  'POST /projects/:id/stacks': [
    TEAM,
    targetProject(async scene => ({
      assetIds: [(await scene.createItem()).id, (await scene.createItem()).id],
    })),
  ],
  'GET /assets/:id/notes': [
    VIEWERS,
    ({ asset }) => ({
      id: asset.id,
      query: { format: 'csv', start: '01:00:00:00' },
    }),
  ],
  'POST /assets/:id/notes-link': [
    VIEWERS,
    targetAsset(() => ({ format: 'csv', scope: 'open' })),
  ],
  'POST /projects/:id/notes-link': [MEMBERS, targetProject(buildItemList)],
  'GET /notes/:token': [NO_ONE, buildForgedLink],
  'GET /versions/:id/changes': [
    VIEWERS,
    ({ asset }) => ({ id: asset.versionId, query: { from: asset.versionId } }),
  ],

  'POST /uploads': [
    UPLOADERS,
    sendBody(({ project }, caller) => ({
      folderId: caller.shareId ?? project.rootFolderId,
      name: 'Cut.mov',
      sizeBytes: 10,
    })),
  ],
  'POST /uploads/possible-copies': [
    TEAM,
    sendBody(({ project }) => ({
      folderId: project.rootFolderId,
      name: 'Cut.mov',
      sizeBytes: 10,
    })),
  ],
  'GET /uploads/:id': [UPLOADERS, targetUpload()],
  'PATCH /uploads/:id': [
    UPLOADERS,
    async (scene, caller) => ({
      id: (await scene.createUpload(caller)).id,
      body: { paused: true },
    }),
  ],
  // Cancelling is idempotent, so another user's upload answers like one that is already gone.
  'DELETE /uploads/:id': [[...USERS, 'visitor', 'sender'], targetUpload()],
  'PUT /uploads/:id/chunks/:n': [
    UPLOADERS,
    async (scene, caller) => ({
      id: (await scene.createUpload(caller)).id,
      n: 0,
      body: FILE_BYTES,
    }),
  ],
  'POST /uploads/:id/complete': [
    UPLOADERS,
    async (scene, caller) => {
      const { id, checksum } = await scene.createUpload(caller);
      return { id, body: { checksum } };
    },
  ],

  'GET /assets/:id': [VIEWERS, targetAsset()],
  'PATCH /assets/:id': [
    VIEWERS,
    targetAsset(() => ({ status: 'approved', updatedAt: getNow() })),
  ],
  'POST /projects/:id/field-edits': [
    TEAM,
    targetProject(({ asset }) => ({
      updatedAt: getNow(),
      targets: [{ assetId: asset.id }],
      patch: { rating: 2, addTags: ['hero'], custom: {} },
    })),
  ],
  'POST /projects/:id/preview-rebuilds': [
    TEAM,
    targetProject(async scene => ({
      targets: [{ assetId: (await scene.createItem()).id }],
    })),
  ],
  'PUT /assets/:id/thumbnail': [TEAM, targetEncodedVideo(() => ({ frame: 1 }))],
  'POST /projects/:id/field-edits/undo': [
    MEMBERS,
    targetProject(({ asset }) => ({ undoId: asset.id })),
  ],
  'POST /projects/:id/decisions/withdraw': [
    VIEWERS,
    targetProject(({ asset }) => ({
      updatedAt: getNow(),
      targets: [{ assetId: asset.id }],
    })),
  ],
  'POST /assets/:id/download-link': [
    TEAM,
    targetAsset(({ asset }) => ({ versionId: asset.versionId })),
  ],
  'GET /downloads/:token': [NO_ONE, buildForgedLink],
  'GET /media/:token/:mediaId/:file': [
    NO_ONE,
    ({ asset }) => ({
      token: FORGED_TOKEN,
      mediaId: asset.storageKey.split('/')[0],
      file: 'original.mp4',
    }),
  ],
  'GET /media/:token/:mediaId/:directory/:file': [
    NO_ONE,
    ({ asset }) => ({
      token: FORGED_TOKEN,
      mediaId: asset.storageKey.split('/')[0],
      directory: 'stream',
      file: 'index.m3u8',
    }),
  ],

  'GET /assets/:id/comments': [VIEWERS, targetAsset()],
  'POST /assets/:id/comments': [
    VIEWERS,
    targetAsset(() => ({
      id: randomUUID(),
      text: 'Note',
      timecodeMs: 100,
      endTimecodeMs: 900,
      anchor: { x: 0.5, y: 0.5 },
    })),
  ],
  'PATCH /comments/:id': [
    VIEWERS,
    targetComment(() => ({
      text: 'Edited',
      resolved: true,
      updatedAt: getNow(),
    })),
  ],
  'DELETE /comments/:id': [VIEWERS, targetComment()],
  'GET /annotations/:key': [
    VIEWERS,
    async (scene, caller) => ({
      key: (await scene.createComment(caller)).annotationKey,
    }),
  ],
  'GET /assets/:id/share-audiences': [TEAM, targetAsset()],
  'PUT /assets/:id/attachments/:key': [
    VIEWERS,
    ({ asset }) => ({ id: asset.id, key: randomUUID(), body: FILE_BYTES }),
  ],
  'POST /attachments/:key/download-link': [VIEWERS, targetAttachment],
  'GET /attachments/:key/preview': [VIEWERS, targetAttachment],
  'GET /attachment-files/:token': [NO_ONE, buildForgedLink],
  'GET /media/:token/attachments/:key/:size': [
    NO_ONE,
    async (scene, caller) => ({
      ...(await targetAttachment(scene, caller)),
      token: FORGED_TOKEN,
      size: 'thumbnail',
    }),
  ],

  'GET /shares': [USERS, buildEmptyRequest],
  'GET /received-shares': [USERS, buildEmptyRequest],
  'POST /shares': [
    ADMIN,
    sendBody(({ project, asset }) => ({
      projectId: project.id,
      assetIds: [asset.id],
      title: 'Round 1',
      passcode: 'alpine',
      expiresAt: getNow(),
    })),
  ],
  'GET /shares/:id': [ADMIN, targetShare()],
  'PATCH /shares/:id': [
    ADMIN,
    targetShare(({ asset }) => ({
      description: 'New grade',
      accent: '#b4441c',
      invitees: [createEmail()],
      updateToLatest: [asset.id],
    })),
  ],
  'POST /shares/:id/revoke': [ADMIN, targetShare()],
  'POST /share-links/:token/visits': [
    EVERYONE,
    async scene => {
      const gate = { passcode: 'alpine' };
      const { token } = await createShare(scene, [scene.asset], gate);
      return { token, body: { ...gate, visitToken: FORGED_TOKEN } };
    },
  ],
  'GET /share-links/:token/studio': [
    EVERYONE,
    async scene => {
      const gate = { passcode: 'alpine' };
      return { token: (await createShare(scene, [scene.asset], gate)).token };
    },
  ],
  'GET /shares/:id/engagement': [ADMIN, targetShare()],
  'POST /visit/playback': [
    ['visitor'],
    sendBody(({ asset: { versionId } }) => ({
      ranges: [{ versionId, startMs: 0, endMs: 1000 }],
    })),
  ],
  'GET /share-links/:token/poster': [NO_ONE, buildForgedLink],
  'GET /visit': [['visitor'], buildEmptyRequest],
  'GET /visit/files': [['visitor', 'sender'], buildEmptyRequest],
  'DELETE /visit': [['visitor'], buildEmptyRequest],
  'PATCH /visit': [['visitor'], sendBody(() => ({ guestName: 'Rae' }))],
  'POST /visit/email-code': [
    ['visitor'],
    sendBody(() => ({ email: createEmail() })),
  ],
  'POST /visit/verify': [['visitor'], sendBody(buildGuestProof)],
  'PUT /visit/mail': [
    ['visitor'],
    sendBody(async scene => {
      await scene.callers.visitor.post(
        '/visit/verify',
        await buildGuestProof(scene),
      );
      return { isEnabled: false };
    }),
  ],
  'GET /stop-mail/:token': [NO_ONE, buildForgedLink],
  'POST /stop-mail/:token': [NO_ONE, buildForgedLink],
  'GET /version-offer': [USERS, buildEmptyRequest],
  'POST /version-offer/answer': [
    USERS,
    sendBody(({ asset, callers }) => ({
      versionIds: [asset.versionId],
      shareIds: [callers.visitor.shareId],
      sendMail: true,
    })),
  ],

  'POST /approval-requests': [
    TEAM,
    sendBody(async scene => ({
      assetIds: [(await scene.createItem()).id],
      approvers: [scene.reviewer.email],
      rule: 'anyone',
      dueAt: getNow(),
      timeZone: 'Europe/Oslo',
      message: 'New grade',
    })),
  ],
  'GET /approval-requests/:id': [TEAM, targetApprovalRequest()],
  'PATCH /approval-requests/:id': [
    TEAM,
    targetApprovalRequest(({ member }) => ({ addedApprovers: [member.email] })),
  ],
  'GET /approval-requests/:id/record': [TEAM, targetApprovalRequest()],
  'POST /approval-requests/:id/record-link': [TEAM, targetApprovalRequest()],
  'GET /approval-records/:token': [NO_ONE, buildForgedLink],
  'POST /approval-requests/:id/cancel': [TEAM, targetApprovalRequest()],
  'POST /approval-requests/:id/remind': [TEAM, targetApprovalRequest()],
  'POST /approval-requests/:id/ask-again': [TEAM, targetApprovalRequest()],
  'GET /projects/:id/approver-candidates': [TEAM, targetProject()],
  'GET /waiting-approvals': [USERS, buildEmptyRequest],

  'GET /notifications': [USERS, buildEmptyRequest],
  'GET /notifications/unread-count': [USERS, buildEmptyRequest],
  'POST /notifications/read': [USERS, buildEmptyRequest],
  'POST /notifications/:id/read': [
    ADMIN,
    scene => scene.createAdminNotification(),
  ],
  'GET /notification-prefs': [USERS, buildEmptyRequest],
  'PATCH /notification-prefs/:type': [
    USERS,
    () => ({ type: 'mention', body: { push: false } }),
  ],
  'PUT /projects/:id/mute': [MEMBERS, targetProject(() => ({ muted: true }))],
};
