import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import { purgeVersions } from './purgeVersions';
import { purgeTrash } from './purgeTrash';

export const trashJobs: JobDefinition[] = [
  defineJob({
    name: 'purge_trash',
    pool: 'general',
    schedule: '37 * * * *',
    payloadSchema: z.unknown(),
    run: purgeTrash,
  }),
  defineJob({
    name: 'purge_versions',
    pool: 'general',
    schedule: '39 * * * *',
    payloadSchema: z.unknown(),
    run: purgeVersions,
  }),
];
