import { randomUUID } from 'node:crypto';
import { computeDigest } from '../../../dev/uploadFile';
import { notifications } from '../../../server/src/features/notifications/tables';
import { makePrivate } from '../../support/projectSteps';
import {
  addMember,
  createEmail,
  createStudio,
  createUser,
  seedAsset,
  seedVisitor,
} from '../../support/studio';

export const FILE_BYTES = new TextEncoder().encode('Voice-over script');

export const createName = () => randomUUID().slice(0, 8);

/** A private project with a caller of every kind, and factories for the things that routes act on. */
export async function createScene(server) {
  const studio = await createStudio(server);
  const { admin, member, reviewer, project, workspace } = studio;
  // The last admin can neither leave nor delete their account.
  await addMember(server, project, 'admin');
  await makePrivate(studio, [member]);
  const outsider = await createUser(server);
  await outsider.post('/workspaces', { name: 'Other studio' });
  const asset = await seedAsset(studio);
  const visitor = await seedVisitor(studio, [asset]);
  const sender = await seedVisitor(studio, [asset], {
    uploadFolderId: project.rootFolderId,
  });
  const assetPath = `/assets/${asset.id}`;

  // A caller who cannot create the thing is tried against the admin's.
  const getUploader = caller =>
    [member, sender].includes(caller) ? caller : admin;
  const getCommenter = caller =>
    [member, reviewer, visitor].includes(caller) ? caller : admin;

  const scene = {
    ...studio,
    asset,
    callers: {
      admin,
      member,
      reviewer,
      visitor,
      sender,
      markedVisitor: await seedVisitor(studio, [asset], {
        watermark: true,
        allowDownload: true,
      }),
      excludedMember: await addMember(server, project, 'member'),
      outsider,
      nobody: server.anonymous,
    },
    createItem: async () => ({
      type: 'asset',
      id: (await seedAsset(studio, { name: createName(), uploader: member }))
        .id,
    }),
    createFolder: () =>
      admin.post('/folders', {
        parentId: project.rootFolderId,
        name: createName(),
      }),
    createField: () =>
      admin.post('/fields', {
        workspaceId: workspace.id,
        name: createName(),
        type: 'text',
      }),
    createCollection: () =>
      member.post(`/projects/${project.id}/collections`, {
        name: createName(),
        folderId: project.rootFolderId,
        filter: {},
        view: {},
      }),
    async createDeletion() {
      return member.post(`/projects/${project.id}/items/delete`, {
        items: [await scene.createItem()],
      });
    },
    async createInvitation() {
      const { items } = await admin.post(
        `/workspaces/${workspace.id}/members`,
        { emails: [createEmail()], role: 'reviewer', projectIds: [project.id] },
      );
      return items[0];
    },
    async createInvitationForAdmin() {
      const { id } = await outsider.post('/workspaces', { name: createName() });
      const { items } = await outsider.post(`/workspaces/${id}/members`, {
        emails: [admin.email],
        role: 'member',
      });
      return items[0];
    },
    createComment: caller =>
      getCommenter(caller).post(`${assetPath}/comments`, {
        id: randomUUID(),
        text: 'Note',
        timecodeMs: 0,
        annotation: {
          strokes: [
            {
              tool: 'arrow',
              color: '#ffd23f',
              points: [
                [0, 0],
                [1, 1],
              ],
            },
          ],
        },
      }),
    createAttachment: caller =>
      getCommenter(caller).put(
        `${assetPath}/attachments/${randomUUID()}`,
        FILE_BYTES,
      ),
    async createPostedAttachment(caller) {
      const { key } = await scene.createAttachment(caller);
      await getCommenter(caller).post(`${assetPath}/comments`, {
        id: randomUUID(),
        text: '',
        attachments: [{ key, name: 'Script.txt' }],
      });
      return { key };
    },
    async createAdminNotification() {
      const [{ id }] = await server.db
        .insert(notifications)
        .values({
          userId: admin.id,
          projectId: project.id,
          requiredPermission: 'view',
          type: 'upload',
          action: 'uploaded',
          assetIds: [asset.id],
          count: 1,
          inApp: true,
          push: false,
          createdAt: new Date(),
          updatedAt: new Date(),
        })
        .returning();
      return { id };
    },
    async createUpload(caller) {
      const uploader = getUploader(caller);
      const { id } = await uploader.post('/uploads', {
        folderId: uploader.shareId ?? project.rootFolderId,
        name: 'Script.txt',
        sizeBytes: FILE_BYTES.length,
      });
      await uploader.put(`/uploads/${id}/chunks/0`, FILE_BYTES);
      return { id, checksum: computeDigest(computeDigest(FILE_BYTES)) };
    },
  };
  return scene;
}

/** Fills the route's path from `request`; its `query` and `body` are sent as such. */
export function buildRoutePath(route: string, { query, ...parameters }) {
  const path = route
    .split(' ')[1]
    .replace(/:(\w+)(?:\{.+\})?/g, (_, name) =>
      encodeURIComponent(String(parameters[name]).toWellFormed()),
    );
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export function callRoute(caller, route: string, request) {
  return caller.send(
    route.split(' ')[0],
    buildRoutePath(route, request),
    request.body,
  );
}
