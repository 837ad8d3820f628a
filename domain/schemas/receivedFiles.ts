import { z } from 'zod';
import { authorSchema } from './assets';
import { idSchema, timestampSchema } from './common';
import { mediaKindSchema } from './media';

/** The allow-list of what a visitor learns of their upload. `name` is the one that they sent. */
const sentFileSchema = z.object({
  name: z.string(),
  kind: mediaKindSchema,
  sizeBytes: z.int(),
  createdAt: timestampSchema,
});
export type SentFile = z.infer<typeof sentFileSchema>;

export const sentFilesSchema = z.object({
  /** Newest first. */
  items: z.array(sentFileSchema),
  /** What the share still accepts, from all its visitors together. */
  remainingBytes: z.int(),
});
export type SentFiles = z.infer<typeof sentFilesSchema>;

/** A visitor's upload, for the team. */
export const receivedFileSchema = sentFileSchema.extend({
  ...authorSchema.shape,
  /** Null while it is in the Trash. */
  target: z.object({ assetId: idSchema, versionId: idSchema }).nullable(),
  thumbKey: z.string().nullable(),
});
export type ReceivedFile = z.infer<typeof receivedFileSchema>;
