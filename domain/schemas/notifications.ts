import { isPlainObject, pick } from 'es-toolkit';
import { z } from 'zod';
import { authorSchema, STATUSES, verdictSchema } from './assets';
import { idSchema, timestampSchema } from './common';
import { mediaKindSchema } from './media';
import { createTolerantEnum, createTolerantList } from './tolerance';

export const NOTIFICATION_TYPES = [
  'comment',
  'mention',
  'upload',
  'status',
  'approval_request',
  'approval_reminder',
  'approval_result',
  'share_view',
] as const;
export const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** What an approver is told. `approval_due` and `approval_late` are the automatic reminders. */
export const APPROVAL_NOTICES = [
  'approval_requested',
  'approval_cancelled',
  'approval_due',
  'approval_late',
  'approval_reminded',
] as const;
export type ApprovalNotice = (typeof APPROVAL_NOTICES)[number];

/** What exactly happened. For the type `status` it is the new Status, or what became of a decision. */
export const NOTIFICATION_ACTIONS = [
  'comment',
  'reply',
  'mention',
  'upload',
  'version',
  'share_view',
  ...STATUSES,
  'withdrawn',
  'set_aside',
  ...APPROVAL_NOTICES,
  'signed_off',
] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

/** True for an approval request and its reminders. */
export function asksForDecision(action: NotificationAction): boolean {
  return action.startsWith('approval_') && action !== 'approval_cancelled';
}

export const NOTIFICATION_CHANNELS = ['push', 'inApp', 'email'] as const;

/** The author is whoever caused the notification. */
export const notificationSchema = authorSchema
  .extend({
    id: idSchema,
    /** Ascending. A batch takes a new value each time it grows. */
    sequence: z.int(),
    userId: idSchema,
    type: notificationTypeSchema,
    action: z.enum(NOTIFICATION_ACTIONS),
    read: z.boolean(),
    projectId: idSchema,
    /** The share's title for a user who knows the project only through that share. */
    projectName: z.string(),
    /** The files of a batch, or the views of a share. */
    count: z.int(),
    /** The first asset that is not deleted, if there is one. */
    assetId: idSchema.nullable(),
    /** The first assets of a batch that are not deleted. */
    assetIds: z.array(idSchema),
    /** The asset's name or the viewed share's title; null once it is purged. */
    targetName: z.string().nullable(),
    /** The version that a decision is on, unless it is the asset's newest. */
    olderVersion: z
      .object({ versionId: idSchema, versionNumber: z.int() })
      .nullable(),
    /** The present verdict of the one version that a decision is on. */
    verdict: verdictSchema.nullable(),
    kind: mediaKindSchema.nullable(),
    thumbKey: z.string().nullable(),
    deletedTarget: createTolerantEnum(
      ['asset', 'version', 'comment'],
      'asset',
    ).nullable(),
    commentId: idSchema.nullable(),
    /** The comments of the sitting that the item stands for, of which `commentId` is the latest. */
    commentCount: z.int().optional(),
    approvalRequest: z
      .object({
        id: idSchema,
        dueAt: timestampSchema.nullable(),
        timeZone: z.string(),
      })
      .optional(),
    /** The start of the comment, or of the approval request's message. */
    excerpt: z.string().nullable(),
    timecodeMs: z.int().nullable(),
    page: z.int().optional(),
    shareId: idSchema.nullable(),
    /** Set when the user reads the thread as a share's visitor. */
    shareToken: z.string().nullable(),
    createdAt: timestampSchema,
    /** When the batch last grew. */
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const inboxFilterSchema = z.object({
  state: z.enum(['unread']).optional(),
  type: notificationTypeSchema.optional(),
  projectId: idSchema.optional(),
});
export type InboxFilter = z.infer<typeof inboxFilterSchema>;

export const notificationsQuerySchema = inboxFilterSchema.extend({
  channel: z.enum(['inApp', 'push']).default('inApp'),
  cursor: z.coerce.number().int().min(0).optional(),
});
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;

export const notificationPageSchema = z.object({
  items: createTolerantList(notificationSchema, {
    type: NOTIFICATION_TYPES,
    action: NOTIFICATION_ACTIONS,
  }),
  nextCursor: z.int().nullable(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const unreadCountSchema = z.object({ count: z.int() });

export const channelSwitchesSchema = z.object({
  push: z.boolean(),
  inApp: z.boolean(),
  email: z.boolean(),
});
export type ChannelSwitches = z.infer<typeof channelSwitchesSchema>;

export const notificationPrefsSchema = z
  .object({
    types: z.preprocess(
      types => (isPlainObject(types) ? pick(types, NOTIFICATION_TYPES) : types),
      z.record(notificationTypeSchema, channelSwitchesSchema),
    ),
    mutedProjectIds: z.array(idSchema),
  })
  .meta({ id: 'NotificationPrefs' });
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
