import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { ApiActor } from '../../dev/apiActor';
import type { Asset } from '../../domain/schemas/assets';
import type {
  Project,
  Workspace,
  WorkspaceRole,
} from '../../domain/schemas/projects';
import {
  createMediaGrant,
  createVisitToken,
} from '../../server/src/features/access/tokens';
import { insertAsset } from '../../server/src/features/assets/insertAsset';
import { startSession } from '../../server/src/features/auth/sessions';
import { media } from '../../server/src/features/media/tables';
import {
  projectMembers,
  projects,
} from '../../server/src/features/projects/tables';
import {
  shareAssets,
  shares,
  shareVisits,
} from '../../server/src/features/shares/tables';
import { users } from '../../server/src/features/users/tables';
import { writeProject } from '../../server/src/features/writing/writeProject';
import { members } from '../../server/src/features/workspaces/tables';
import { getOnlyRow } from '../../server/src/platform/database';
import { seedMedia } from './seedFolder';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = hash(TEST_PASSWORD);

type Server = Pick<TestServer, 'url' | 'services'>;
export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type Studio = Awaited<ReturnType<typeof createStudio>>;

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** A signed-in user with no workspace. */
export async function createUser(
  { url, services }: Server,
  displayName = 'Sam',
) {
  const user = getOnlyRow(
    await services.db
      .insert(users)
      .values({
        email: createEmail(),
        displayName,
        passwordHash: await passwordHash,
        createdAt: new Date(),
      })
      .returning(),
  );
  const session = await startSession(services, services.db, user, 'password');
  return Object.assign(new ApiActor(url, session.accessToken), {
    id: user.id,
    email: user.email,
    session,
  });
}

export async function addMember(
  server: Server,
  project: Project,
  role: WorkspaceRole,
  displayName?: string,
) {
  const { db } = server.services;
  const user = await createUser(server, displayName);
  const member = getOnlyRow(
    await db
      .insert(members)
      .values({
        workspaceId: project.workspaceId,
        userId: user.id,
        email: user.email,
        role,
        invitedAt: new Date(),
      })
      .returning(),
  );
  if (role === 'reviewer') {
    await db
      .insert(projectMembers)
      .values({ projectId: project.id, memberId: member.id });
  }
  return user;
}

/** A new workspace with one empty project and a user in each role. */
export async function createStudio(server: Server) {
  const admin = await createUser(server, 'Jo Ortiz');
  const workspace = await admin.post<Workspace>('/workspaces', {
    name: 'North Studio',
  });
  const project = await admin.post<Project>('/projects', {
    workspaceId: workspace.id,
    name: 'Alpine spot',
  });
  return {
    server,
    workspace,
    project,
    admin,
    member: await addMember(server, project, 'member', 'Mika Kim'),
    reviewer: await addMember(server, project, 'reviewer', 'Alex Lund'),
  };
}

export function updateProjectRow(
  { server, project }: Studio,
  values: Partial<typeof projects.$inferInsert>,
) {
  return writeProject(
    server.services,
    { projectId: project.id, event: 'project.updated' },
    ({ tx }) =>
      tx.update(projects).set(values).where(eq(projects.id, project.id)),
  );
}

interface SeedAssetOptions {
  name?: string;
  folderId?: string;
  uploader?: TestUser;
  media?: Partial<typeof media.$inferInsert>;
  /** An existing media record, in place of `media`. */
  mediaId?: string;
}

/** A 60 s video asset with no stored bytes, for tests that need only the record. */
export async function seedAsset(
  studio: Studio,
  options: SeedAssetOptions = {},
): Promise<Asset> {
  const { server, project, admin } = studio;
  const mediaId = options.mediaId ?? (await seedMedia(studio, options.media));
  const assetId = await writeProject(
    server.services,
    { projectId: project.id, event: 'asset.created' },
    write =>
      insertAsset(write, {
        folderId: options.folderId ?? project.rootFolderId,
        name: options.name ?? 'Clip.mp4',
        uploaderId: (options.uploader ?? admin).id,
        mediaId,
      }),
  );
  return admin.get(`/assets/${assetId}`);
}

/** A named guest who is past the gate of a new public share of `sharedAssets`. */
export async function seedVisitor(
  { server, project }: Studio,
  sharedAssets: Asset[],
  shareValues: Partial<typeof shares.$inferInsert> = {},
) {
  const { services } = server;
  const [shareId, visitId] = [randomUUID(), randomUUID()];
  const createdAt = new Date();
  await services.db.insert(shares).values({
    id: shareId,
    projectId: project.id,
    token: randomUUID(),
    title: 'Round 1',
    revision: 0,
    createdAt,
    ...shareValues,
  });
  await services.db.insert(shareAssets).values(
    sharedAssets.map(({ id, versionId }, position) => ({
      shareId,
      assetId: id,
      versionId,
      position,
    })),
  );
  await services.db.insert(shareVisits).values({
    id: visitId,
    shareId,
    gateVersion: 1,
    guestName: 'Rae',
    createdAt,
  });
  return Object.assign(
    new ApiActor(server.url, createVisitToken(services, visitId)),
    {
      shareId,
      visitId,
      mediaGrant: createMediaGrant(services, { kind: 'visitor', id: visitId }),
    },
  );
}
