import { z } from 'zod';
import { assetSchema, DECISION_STATUSES, decisionSchema } from './assets';
import { commentSchema } from './comments';
import { idSchema, timestampSchema } from './common';
import { FIELD_TYPES, fieldDefinitionSchema } from './fields';
import { folderSchema } from './folders';
import { invitationSchema } from './members';
import { personSchema, projectSchema, workspaceSchema } from './projects';
import { createTolerantEnum, createTolerantList } from './tolerance';

/** Everything a viewer knows outside the contents of projects. */
export const overviewSchema = z.object({
  serverTime: timestampSchema,
  canCreateWorkspace: z.boolean(),
  workspaces: z.array(workspaceSchema),
  invitations: z.array(invitationSchema),
  projects: z.array(projectSchema),
  fields: createTolerantList(fieldDefinitionSchema, { type: FIELD_TYPES }),
  people: z.array(personSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const RECORD_TYPES = [
  'folders',
  'assets',
  'comments',
  'decisions',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const MAX_CHANGE_PAGE_SIZE = 2000;

const cursorSchema = z.string().max(300);

export const changesQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_CHANGE_PAGE_SIZE).default(500),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changePageSchema = z
  .object({
    /** The page starts from nothing: discard the project's stored records first. */
    reset: z.boolean(),
    /** Opaque; pass it back to read what follows. */
    cursor: z.string(),
    hasMore: z.boolean(),
    /** The project's newest revision when the page was read. */
    revision: z.int(),
    folders: z.array(folderSchema),
    assets: z.array(assetSchema),
    comments: z.array(commentSchema),
    decisions: createTolerantList(decisionSchema, {
      status: DECISION_STATUSES,
    }),
    removed: createTolerantList(
      z.object({ type: z.enum(RECORD_TYPES), id: idSchema }),
      { type: RECORD_TYPES },
    ),
  })
  .meta({ id: 'ChangePage' });
export type ChangePage = z.infer<typeof changePageSchema>;

export const PROJECT_EVENTS = [
  'asset.created',
  'upload.processed',
  'field.updated',
  'version.created',
  'version.deleted',
  'comment.created',
  'comment.updated',
  'comment.deleted',
  'folder.created',
  'item.renamed',
  'item.moved',
  'item.deleted',
  'item.restored',
  'trash.purged',
  'project.updated',
  'share.updated',
] as const;
export type ProjectEvent = (typeof PROJECT_EVENTS)[number];

const USER_EVENTS = ['overview.changed', 'notification.created'] as const;
export type UserEvent = (typeof USER_EVENTS)[number];

/** WebSocket close code: the token was refused, or its session or share visit has ended. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({
    type: z.literal('subscribe'),
    projectId: idSchema,
    cursor: cursorSchema,
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const projectMessageSchema = z.object({
  type: createTolerantEnum(PROJECT_EVENTS, 'project.updated'),
  projectId: idSchema,
  revision: z.int(),
  /** The records since `fromCursor`. Absent when the client must fetch them. */
  changes: z
    .object({ fromCursor: z.string(), page: changePageSchema })
    .optional(),
});
export type ProjectMessage = z.infer<typeof projectMessageSchema>;

export const serverMessageSchema = z.union([
  projectMessageSchema,
  z.object({ type: z.enum([...USER_EVENTS, 'ready', 'pong']) }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
