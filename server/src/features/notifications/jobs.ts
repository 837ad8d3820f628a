import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import { SEND_NOTIFICATION_MAIL_JOB } from './mailQueue';
import { sendPendingMail } from './sendPendingMail';
import { notifications } from './tables';
import { releasePushJob } from './undoableEdits';

const RETENTION_MS = 180 * 24 * 3_600_000;

const sendNotificationMailJob = defineJob({
  ...SEND_NOTIFICATION_MAIL_JOB,
  pool: 'mail',
  run: (services, { notificationId }) =>
    sendPendingMail(services, notificationId),
});

const deleteOldNotificationsJob = defineJob({
  name: 'delete_old_notifications',
  pool: 'general',
  payloadSchema: z.object({}),
  schedule: '41 3 * * *',
  run: async ({ db, clock }) => {
    await db
      .delete(notifications)
      .where(
        lt(
          notifications.updatedAt,
          new Date(clock.now().getTime() - RETENTION_MS),
        ),
      );
  },
});

export const notificationJobs = [
  sendNotificationMailJob,
  deleteOldNotificationsJob,
  releasePushJob,
];
