import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { DELIVERY_RETENTION_DAYS } from '../../../../domain/limits';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import { SEND_DELIVERIES_JOB, sendDueDeliveries } from './sendDeliveries';
import { webhookDeliveries } from './tables';

const RETENTION_MS = DELIVERY_RETENTION_DAYS * 24 * 3_600_000;

export const webhookJobs: JobDefinition[] = [
  defineJob({
    ...SEND_DELIVERIES_JOB,
    pool: 'webhook',
    run: (services, { webhookId }, { signal }) =>
      sendDueDeliveries(services, webhookId, signal),
  }),
  defineJob({
    name: 'delete_old_webhook_deliveries',
    pool: 'general',
    schedule: '43 3 * * *',
    payloadSchema: z.unknown(),
    run: async ({ db, clock }) => {
      const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
      await db
        .delete(webhookDeliveries)
        .where(lt(webhookDeliveries.createdAt, cutoff));
    },
  }),
];
