import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { comments } from '../comments/tables';
import { shareVisits } from '../shares/tables';

/** A mailed code that proves an address for one visit. It derives from the id, and cannot sign anyone in. */
export const guestChallenges = pgTable(
  'guest_challenges',
  {
    id: createIdColumn(),
    visitId: uuid()
      .notNull()
      .references(() => shareVisits.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.visitId)],
);

/** Replies still to be mailed to a guest. */
export const pendingReplyMails = pgTable(
  'pending_reply_mails',
  {
    email: text().notNull(),
    commentId: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.email, table.commentId] }),
    index().on(table.commentId),
  ],
);
