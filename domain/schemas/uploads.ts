import { z } from 'zod';
import { idSchema } from './common';

export const FILE_CORRUPTED_MESSAGE = 'File corrupted';

export const createUploadRequestSchema = z.object({
  folderId: idSchema,
  name: z.string(),
  sizeBytes: z.int().min(0),
  /** Makes the file a new version of this asset, wherever the asset is by then. */
  assetId: idSchema.optional(),
  /** Adds a caption file to this version of a video, if that still exists by then. */
  captionedVersionId: idSchema.optional(),
});
export type CreateUploadRequest = z.infer<typeof createUploadRequestSchema>;

export const createdUploadSchema = z.object({ id: idSchema });

export const uploadResultSchema = z.object({
  assetId: idSchema,
  /** Null if the version has been deleted for good since. */
  versionId: idSchema.nullable(),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const updateUploadRequestSchema = z.object({
  /** While true, no request completes the upload, not even one that is already running. */
  paused: z.boolean(),
});

export const uploadProgressSchema = z.object({
  id: idSchema,
  /** Indexes of the chunks that the server holds, ascending. */
  receivedChunks: z.array(z.int()),
  /** Null until the upload is complete. */
  result: uploadResultSchema.nullable(),
});
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export const chunkParamsSchema = z.object({
  id: idSchema,
  n: z.coerce.number().int().min(0),
});

export const fileParamsSchema = z.object({ id: idSchema, path: z.string() });

// Strict, so that a misspelt `sha256` does not pass as verified.
export const fileQuerySchema = z.strictObject({
  /** Hex SHA-256 of the whole file. */
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[\da-f]{64}$/, 'sha256 must have 64 hexadecimal digits.')
    .optional(),
  /** Makes the file a new version of the asset at its path, if there is one. */
  newVersion: z.stringbool().optional(),
  /** Makes the file a new version of this asset of the project. */
  assetId: idSchema.optional(),
});
export type FileQuery = z.infer<typeof fileQuerySchema>;

export const completeUploadRequestSchema = z.object({
  /** Hex SHA-256 of the chunks' lower-case hex SHA-256 digests, joined in order. */
  checksum: z.string().trim().toLowerCase().max(128),
});

export const uploadOutcomeSchema = z.discriminatedUnion('state', [
  uploadResultSchema.extend({ state: z.literal('done') }),
  z.object({ state: z.literal('failed'), error: z.string() }),
]);
export type UploadOutcome = z.infer<typeof uploadOutcomeSchema>;

export const findCopiesRequestSchema = createUploadRequestSchema.omit({
  assetId: true,
  captionedVersionId: true,
});
export type FindCopiesRequest = z.infer<typeof findCopiesRequestSchema>;

export const possibleCopiesSchema = z.object({
  items: z.array(
    uploadResultSchema.extend({
      /** Null while the server computes it. Ask again. */
      checksum: z.string().nullable(),
    }),
  ),
});
export type PossibleCopy = z.infer<
  typeof possibleCopiesSchema
>['items'][number];
