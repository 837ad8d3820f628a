import { and, desc, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { MAX_WORKSPACE_API_KEYS } from '../../../../domain/limits';
import type {
  ApiKey,
  CreateApiKeyRequest,
  CreatedApiKey,
} from '../../../../domain/schemas/apiKeys';
import { getOnlyRow } from '../../platform/database';
import {
  assertCountLimit,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { hashToken } from '../../platform/signing';
import { createApiKeyToken } from '../access/apiKeyTokens';
import {
  requireProjectAccess,
  requireWorkspaceAdmin,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { projects } from '../projects/tables';
import { users } from '../users/tables';
import { selectMemberId } from '../workspaces/selectMemberId';
import { members } from '../workspaces/tables';
import { apiKeys } from './tables';

const TOKEN_SUFFIX_LENGTH = 4;

/** The keys of every owner, newest first. */
export async function listApiKeys(
  { db }: Services,
  viewer: UserViewer,
  workspaceId: string,
): Promise<ApiKey[]> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  const rows = await db
    .select({
      key: apiKeys,
      ownerName: users.displayName,
      projectName: projects.name,
    })
    .from(apiKeys)
    .innerJoin(members, eq(members.id, apiKeys.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(projects, eq(projects.id, apiKeys.projectId))
    .where(eq(members.workspaceId, workspaceId))
    .orderBy(desc(apiKeys.createdAt), apiKeys.id);
  return rows.map(({ key, ...names }) => ({
    ...pick(key, ['id', 'name', 'projectId', 'readOnly', 'tokenSuffix']),
    ...names,
    lastUsedAt: key.lastUsedAt?.toISOString() ?? null,
    createdAt: key.createdAt.toISOString(),
  }));
}

export async function createApiKey(
  services: Services,
  viewer: UserViewer,
  { workspaceId, ...request }: CreateApiKeyRequest,
): Promise<CreatedApiKey> {
  const { db, clock } = services;
  const existingKeys = await listApiKeys(services, viewer, workspaceId);
  assertCountLimit(
    existingKeys.length + 1,
    MAX_WORKSPACE_API_KEYS,
    'A workspace',
    'API keys',
  );
  if (request.projectId) {
    const access = await requireProjectAccess(db, viewer, request.projectId);
    if (access.project.workspaceId !== workspaceId) {
      throw createNotFoundError('project');
    }
  }
  const token = createApiKeyToken();
  const { id } = getOnlyRow(
    await db
      .insert(apiKeys)
      .values({
        ...request,
        memberId: selectMemberId(workspaceId, viewer.userId),
        tokenHash: hashToken(token),
        tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
        createdAt: clock.now(),
      })
      .returning(),
  );
  return { id, token };
}

export async function revokeApiKey(
  { db }: Services,
  viewer: UserViewer,
  keyId: string,
): Promise<void> {
  const isKey = eq(apiKeys.id, keyId);
  const [owner] = await db
    .select({ workspaceId: members.workspaceId })
    .from(members)
    .innerJoin(apiKeys, and(isKey, eq(apiKeys.memberId, members.id)));
  if (!owner) {
    throw createNotFoundError('key');
  }
  await requireWorkspaceAdmin(db, viewer, owner.workspaceId);
  await db.delete(apiKeys).where(isKey);
}
