import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  DELIVERY_STATES,
  WEBHOOK_EVENTS,
  WEBHOOK_FORMATS,
  type TEST_EVENT,
  type WebhookEventType,
} from '../../../../domain/schemas/webhooks';
import { createIdColumn, createTimestampColumn } from '../../platform/columns';
import { projects } from '../projects/tables';
import { members, workspaces } from '../workspaces/tables';

export const webhooks = pgTable(
  'webhooks',
  {
    id: createIdColumn(),
    /** Whoever last set its address or turned it on. It sends only while they are an admin. */
    ownerMemberId: uuid().references(() => members.id, {
      onDelete: 'set null',
    }),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    secret: text().notNull(),
    events: text({ enum: WEBHOOK_EVENTS }).array().notNull(),
    format: text({ enum: WEBHOOK_FORMATS }).notNull().default('json'),
    includeTeamComments: boolean().notNull().default(false),
    includePrivateProjects: boolean().notNull().default(false),
    enabled: boolean().notNull().default(true),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.workspaceId), index().on(table.ownerMemberId)],
);
export type WebhookRow = typeof webhooks.$inferSelect;

/** Ids only. Each attempt reads the records again, so that nothing deleted meanwhile is sent. */
export interface WebhookEvent {
  type: WebhookEventType | typeof TEST_EVENT;
  versionIds: string[];
  commentId?: string;
  decision?: { status: 'approved' | 'rejected' | 'withdrawn' | 'set_aside' };
  request?: { id: string; state: 'approved' | 'changes_requested' };
  undoId?: string;
}

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: createIdColumn(),
    sequence: bigserial({ mode: 'number' }).notNull(),
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: 'cascade' }),
    /** Null for a test. */
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    event: jsonb().$type<WebhookEvent>().notNull(),
    authorUserId: uuid(),
    authorVisitId: uuid(),
    /** The delivery waits while this media is being processed. */
    awaitedMediaId: uuid(),
    state: text({ enum: DELIVERY_STATES }).notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    error: text(),
    dueAt: createTimestampColumn().notNull(),
    attemptedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.webhookId, table.sequence),
    index().on(table.webhookId, table.attemptedAt),
    index()
      .on(table.webhookId, table.dueAt)
      .where(sql`state = 'pending'`),
    index().on(table.projectId),
  ],
);
export type DeliveryRow = typeof webhookDeliveries.$inferSelect;
