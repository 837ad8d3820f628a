import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CAPTION_SHARE_STATES } from '../../../../domain/schemas/captions';
import { createIdColumn } from '../../platform/columns';
import { versions } from '../assets/tables';

const createVersionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => versions.id, { onDelete: 'cascade' });

/** Joins one version of a caption file to one version of a video. */
export const captionLinks = pgTable(
  'caption_links',
  {
    id: createIdColumn(),
    videoVersionId: createVersionIdColumn(),
    fileVersionId: createVersionIdColumn(),
    /** A `removed` link stays, so that the file does not join by name again. */
    state: text({ enum: [...CAPTION_SHARE_STATES, 'removed'] })
      .notNull()
      .default('pending'),
  },
  table => [
    uniqueIndex().on(table.videoVersionId, table.fileVersionId),
    index().on(table.fileVersionId),
  ],
);
export type CaptionLinkRow = typeof captionLinks.$inferSelect;
