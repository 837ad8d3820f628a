import { z } from 'zod';
import { idSchema } from './common';

export const downloadLinkRequestSchema = z.object({
  /** Defaults to the newest version that the viewer sees. */
  versionId: idSchema.optional(),
});

export const downloadLinkSchema = z.object({
  /** Relative to the server's address. It needs no bearer token. */
  url: z.string(),
  fileName: z.string(),
  sizeBytes: z.int(),
  mime: z.string(),
});
export type DownloadLink = z.infer<typeof downloadLinkSchema>;

/** The file is written when it is downloaded, so its size is unknown. */
export const generatedFileLinkSchema = downloadLinkSchema.extend({
  sizeBytes: z.null(),
});
export type GeneratedFileLink = z.infer<typeof generatedFileLinkSchema>;
