import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { assetSchema, DECISION_STATUSES, decisionSchema } from './assets';
import { collectionSchema } from './collections';
import { commentSchema } from './comments';
import { idSchema, timestampSchema } from './common';
import { FIELD_TYPES, fieldDefinitionSchema } from './fields';
import { folderSchema } from './folders';
import { invitationSchema } from './members';
import { personSchema, projectSchema, workspaceSchema } from './projects';
import { followedFolderSchema } from './shares';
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
  /** Of the projects in whose team the viewer is. */
  followedFolders: z.array(followedFolderSchema).optional(),
});
export type Overview = z.infer<typeof overviewSchema>;

/**
 * The synced record types. A device indexes and stores each by the id in its `parentKey`. The server
 * needs an entry in `RECORD_SOURCES` for each.
 */
export const RECORD_DEFINITIONS = {
  folders: { listSchema: z.array(folderSchema), parentKey: 'parentId' },
  collections: {
    listSchema: z.array(collectionSchema),
    parentKey: 'projectId',
  },
  assets: { listSchema: z.array(assetSchema), parentKey: 'folderId' },
  comments: { listSchema: z.array(commentSchema), parentKey: 'assetId' },
  decisions: {
    listSchema: createTolerantList(decisionSchema, {
      status: DECISION_STATUSES,
    }),
    parentKey: 'assetId',
  },
};
export type RecordType = keyof typeof RECORD_DEFINITIONS;
export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as [
  RecordType,
  ...RecordType[],
];

const recordListSchemas = mapValues(
  RECORD_DEFINITIONS,
  ({ listSchema }) => listSchema,
) as {
  [Type in RecordType]: (typeof RECORD_DEFINITIONS)[Type]['listSchema'];
};

export const MAX_CHANGE_PAGE_SIZE = 2000;
/** More assets than any screen shows at once. */
export const FOLDER_PREFIX_LENGTH = 150;
/** Keeps the request's URL within the 8 KB that proxies accept. */
export const MAX_FOLDER_QUERY_LENGTH = 800;

const cursorSchema = z.string().max(300);
const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_CHANGE_PAGE_SIZE);

export const changesQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: pageSizeSchema.default(500),
  folderQuery: z.string().max(MAX_FOLDER_QUERY_LENGTH).optional().meta({
    description:
      "JSON with a folder's id, sort, grouping and filter. While more than `limit` rows of a first load remain, the page holds that folder's first `folderLimit` assets instead, and its cursor does not advance.",
  }),
  folderLimit: pageSizeSchema.optional(),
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
    ...recordListSchemas,
    removed: createTolerantList(
      z.object({ type: z.enum(RECORD_TYPES), id: idSchema }),
      { type: RECORD_TYPES },
    ),
    /** Present when the page answers `folderQuery`. Its records come again in their turn. */
    folderPrefix: z
      .object({
        folderId: idSchema,
        /** The request's `folderQuery` and `folderLimit`. */
        query: z.string(),
        limit: z.int(),
        /** The page holds all of the folder's assets and subfolders. */
        isComplete: z.boolean(),
      })
      .optional(),
  })
  .meta({ id: 'ChangePage' });
export type ChangePage = z.infer<typeof changePageSchema>;

export const PROJECT_EVENTS = [
  'asset.created',
  'upload.processed',
  'upload.progressed',
  'field.updated',
  'version.created',
  'version.deleted',
  'version.moved',
  'captions.updated',
  'comment.created',
  'comment.updated',
  'comment.deleted',
  'folder.created',
  'collection.updated',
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
  z.object({ type: z.literal('unsubscribe'), projectId: idSchema }),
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
