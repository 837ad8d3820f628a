import { sql } from 'drizzle-orm';
import { Logger as QueueLogger } from 'graphile-worker';
import type { z } from 'zod';
import type { Executor } from './database';
import type { Services } from './services';

/** graphile-worker's own messages quote job errors verbatim; failures are logged by our wrapper. */
export const SILENT_QUEUE_LOGGER = new QueueLogger(() => () => {});

/** Each pool has its own concurrency, so long transcodes never delay mail or posters. */
export type JobPool =
  'general' | 'mail' | 'preview' | 'playable' | 'longPlayable' | 'transcode';

export interface JobDefinition<Payload = unknown> {
  name: string;
  pool: JobPool;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to 25 attempts with exponential backoff, which span days. */
  maxAttempts?: number;
  /** A crontab time pattern, for a periodic job with an empty payload. */
  schedule?: string;
  run(
    services: Services,
    payload: Payload,
    context: { isLastAttempt: boolean; signal: AbortSignal },
  ): Promise<void>;
}

/** The part of a definition that is needed to enqueue the job. */
export type JobSignature<Payload> = Pick<
  JobDefinition<Payload>,
  'name' | 'payloadSchema' | 'maxAttempts'
>;

export function defineJob<Payload>(
  definition: JobDefinition<Payload>,
): JobDefinition<Payload> {
  return definition;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced, and keeps its `runAt`. */
  key?: string;
}

/** Adds one job per payload. Pass the surrounding transaction, so the jobs exist exactly when their data does. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: JobSignature<Payload>,
  payloads: Payload[],
  options: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select 1 from json_array_elements(${JSON.stringify(payloads)}::json) as entry, graphile_worker.add_job(
      identifier => ${job.name},
      payload => entry,
      run_at => ${options.runAt?.toISOString() ?? null}::timestamptz,
      max_attempts => ${job.maxAttempts ?? null}::int,
      job_key => ${options.key ?? null}::text,
      job_key_mode => 'preserve_run_at'
    )`);
}

export function enqueueJob<Payload>(
  executor: Executor,
  job: JobSignature<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(executor, job, [payload], options);
}
