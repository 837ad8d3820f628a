import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from './common';
import { receivedRoleSchema, workspaceRoleSchema } from './projects';
import { createTolerantEnum } from './tolerance';

const MAX_INVITATIONS_PER_REQUEST = 50;

export const memberSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    email: z.string(),
    role: receivedRoleSchema,
    status: createTolerantEnum(['invited', 'active'], 'active'),
    invitedAt: timestampSchema,
    /** This and the next two are null while the member is only invited. */
    userId: idSchema.nullable(),
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    /** A reviewer's projects, or a member's private ones. Empty for admins, who see all. */
    projectIds: z.array(idSchema),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

/** A membership that awaits the user's answer. `id` is the member's. */
export const invitationSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    workspaceName: z.string(),
    role: receivedRoleSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const inviteRequestSchema = z.object({
  emails: z
    .array(emailSchema)
    .min(1, 'Enter at least one email address.')
    .max(
      MAX_INVITATIONS_PER_REQUEST,
      `You can invite up to ${MAX_INVITATIONS_PER_REQUEST} people at a time.`,
    ),
  role: workspaceRoleSchema,
  /** A reviewer is added to each, and a member to the private ones. */
  projectIds: z.array(idSchema).default([]),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteReplySchema = z.object({
  /** The new members. */
  items: z.array(memberSchema),
  /** Addresses that were in the workspace already. They keep their role. */
  existingEmails: z.array(z.string()),
});
export type InviteReply = z.infer<typeof inviteReplySchema>;

export const updateMemberRequestSchema = z.object({
  role: workspaceRoleSchema,
  /** Revokes the live shares that the member created in the workspace. */
  revokeShares: z.boolean().optional(),
});
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;

export const removalQuerySchema = z.object({
  /** Revokes the live shares that the user created in the workspaces that they leave. */
  revokeShares: z.stringbool().optional(),
});
export type RemovalOptions = z.infer<typeof removalQuerySchema>;

export const liveSharesQuerySchema = z.object({
  /** Without it, all the user's workspaces count. */
  workspaceId: idSchema.optional(),
});

export const memberSharesQuerySchema = z.object({
  /** Without it, all the workspace's projects count. */
  projectId: idSchema.optional(),
});

/** The live shares that one user created. */
export const liveShareSummarySchema = z.object({
  count: z.int(),
  /** Of the newest few. */
  titles: z.array(z.string()),
});
export type LiveShareSummary = z.infer<typeof liveShareSummarySchema>;
