import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import { purgeTrash } from './purgeTrash';

export const trashJobs: JobDefinition[] = [
  defineJob({
    name: 'purge_trash',
    pool: 'general',
    schedule: '37 * * * *',
    payloadSchema: z.unknown(),
    run: purgeTrash,
  }),
];
