import { z } from 'zod';
import { MAX_BULK_ITEMS } from '../limits';
import { idSchema, timestampSchema } from './common';

export const STORAGE_CATEGORIES = [
  'originals',
  'oldVersions',
  'previews',
  'trash',
] as const;
export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

const categoryBytesSchema = z.object({
  /** Newest versions, and comments' attachments. */
  originals: z.int(),
  oldVersions: z.int(),
  previews: z.int(),
  /** Originals and previews that only the Trash holds. */
  trash: z.int(),
});
export type CategoryBytes = z.infer<typeof categoryBytesSchema>;

const projectUsageSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    archived: z.boolean(),
    isPrivate: z.boolean(),
    /** Set for a deleted project, which can be restored until then. */
    purgeAt: timestampSchema.nullable(),
    bytes: categoryBytesSchema,
    /** The size of its copies that count under another project. */
    copiedBytes: z.int(),
  })
  .meta({ id: 'ProjectUsage' });
export type ProjectUsage = z.infer<typeof projectUsageSchema>;

export const workspaceUsageSchema = z.object({
  /** Largest first. A file and its copies count once. */
  projects: z.array(projectUsageSchema),
  /** Some previews are not counted yet. */
  isMeasuring: z.boolean(),
});
export type WorkspaceUsage = z.infer<typeof workspaceUsageSchema>;

export const purgeRequestSchema = z.union([
  z.strictObject({ deletionIds: z.array(idSchema).min(1).max(MAX_BULK_ITEMS) }),
  z.strictObject({
    /** This entry and all older ones, so that emptying the Trash spares what was deleted meanwhile. */
    throughDeletionId: idSchema,
  }),
]);
export type PurgeRequest = z.infer<typeof purgeRequestSchema>;

export const purgeResultSchema = z.object({
  /** The number of Trash entries that were removed. */
  purgedCount: z.int(),
});
export type PurgeResult = z.infer<typeof purgeResultSchema>;

/** What a permanent deletion removes. */
export const purgeImpactSchema = z.object({
  folderCount: z.int(),
  assetCount: z.int(),
  /** Includes the newest version of each asset. */
  versionCount: z.int(),
  commentCount: z.int(),
  approvalRequestCount: z.int(),
  freedBytes: z.int(),
  /** The size of the files that stay stored, because a copy uses them. */
  retainedBytes: z.int(),
});
export type PurgeImpact = z.infer<typeof purgeImpactSchema>;

export const shareCountsSchema = z.object({
  liveCount: z.int(),
  /** The unexpired shares that deleting the project revoked or, if it is not deleted, archiving it. */
  restorableCount: z.int(),
});
export type ShareCounts = z.infer<typeof shareCountsSchema>;

export const restoreProjectRequestSchema = z.object({
  /** Restores the shares that the deletion revoked. */
  restoreShares: z.boolean().default(false),
});
export type RestoreProjectRequest = z.infer<typeof restoreProjectRequestSchema>;
