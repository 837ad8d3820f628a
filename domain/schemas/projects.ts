import { z } from 'zod';
import { MAX_WORKSPACE_MEMBERS } from '../limits';
import { projectNameSchema } from '../names';
import { PROJECT_PERMISSIONS } from '../permissions';
import { idSchema, newIdSchema, timestampSchema } from './common';
import { logoSchema } from './studios';
import { createTolerantEnum, createTolerantEnumList } from './tolerance';

export const WORKSPACE_ROLES = ['admin', 'member', 'reviewer'] as const;
export const workspaceRoleSchema = z.enum(WORKSPACE_ROLES);
export type WorkspaceRole = z.infer<typeof workspaceRoleSchema>;

export const receivedRoleSchema = createTolerantEnum(
  WORKSPACE_ROLES,
  'reviewer',
);

const projectRoleSchema = createTolerantEnum(
  [...WORKSPACE_ROLES, 'visitor'],
  'reviewer',
);
export type ProjectRole = z.infer<typeof projectRoleSchema>;

export const workspaceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema.nullable(),
    logo: logoSchema.nullable().default(null),
    isLogoProcessing: z.boolean().default(false),
    /** The last uploaded logo could not be decoded. */
    hasLogoFailed: z.boolean().default(false),
    /** The role of the user who asked. */
    role: receivedRoleSchema,
  })
  .meta({ id: 'Workspace' });
export type Workspace = z.infer<typeof workspaceSchema>;

const projectSettingsSchema = z.object({
  archived: z.boolean(),
  membersCanShare: z.boolean(),
  reviewersCanApprove: z.boolean(),
  reviewersCanComment: z.boolean(),
  reviewersCanDownload: z.boolean(),
});
export type ProjectSettings = z.infer<typeof projectSettingsSchema>;

export const projectSchema = projectSettingsSchema
  .extend({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    rootFolderId: idSchema,
    /** Only admins and the people who were added see it. */
    isPrivate: z.boolean().default(false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    assetCount: z.int(),
    needsReviewCount: z.int(),
    thumbKey: z.string().nullable(),
    /** Who the viewer who asked is. */
    role: projectRoleSchema,
    /** What the viewer who asked may do. */
    permissions: createTolerantEnumList(PROJECT_PERMISSIONS),
  })
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

/** Another user, as far as the viewer may know them. */
export const personSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    displayName: z.string(),
    /** Given only to the team, and only for people who have the same name. */
    email: z.string().optional(),
    avatarUrl: z.string().nullable(),
    role: receivedRoleSchema,
    /** The projects that they were added to, among those the viewer sees. */
    projectIds: z.array(idSchema),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const workspaceRequestSchema = z.object({
  name: projectNameSchema,
});

export const createWorkspaceRequestSchema = workspaceRequestSchema.extend({
  id: newIdSchema,
});
export type CreateWorkspaceRequest = z.infer<
  typeof createWorkspaceRequestSchema
>;

export const createProjectRequestSchema = z.object({
  id: newIdSchema,
  workspaceId: idSchema,
  name: projectNameSchema,
  isPrivate: z.boolean().optional(),
});
export type CreateProjectRequest = z.infer<typeof createProjectRequestSchema>;

export const updateProjectRequestSchema = projectSettingsSchema
  .extend({
    name: projectNameSchema,
    isPrivate: z.boolean(),
    /** Members or reviewers to add in the same step, so that they never lose access. */
    addedMemberIds: z.array(idSchema).max(MAX_WORKSPACE_MEMBERS),
    /** Revokes the project's shares. Defaults to true when archiving. */
    revokeShares: z.boolean(),
    /** When unarchiving, restores the shares that archiving revoked. */
    restoreShares: z.boolean(),
  })
  .partial();
export type UpdateProjectRequest = z.infer<typeof updateProjectRequestSchema>;
