import { sql } from 'drizzle-orm';
import { Logger as QueueLogger } from 'graphile-worker';
import type { z } from 'zod';
import type { Executor } from './database';
import type { Services } from './services';

/** graphile-worker's own messages quote job errors verbatim; failures are logged by our wrapper. */
export const SILENT_QUEUE_LOGGER = new QueueLogger(() => () => {});

/** Each pool has its own concurrency, so long transcodes never delay mail or posters. */
export type JobPool =
  | 'general'
  | 'mail'
  | 'codeMail'
  | 'stream'
  | 'watermark'
  | 'preview'
  | 'transcode'
  | 'comparison'
  | 'webhook';

export interface JobDefinition<Payload = unknown> {
  name: string;
  pool: JobPool;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to 25 attempts with exponential backoff, which span days. */
  maxAttempts?: number;
  /** A crontab time pattern, for a periodic job with an empty payload. */
  schedule?: string;
  /** Postpones the job during a backup, whose dump may still name the stored files that it deletes. */
  deletesFiles?: boolean;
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
  /** Within a pool, lower values run first. Defaults to 0. */
  priority?: number;
  /** Jobs with the same name run one at a time. */
  queueName?: string;
}

/** Adds one job per payload. Pass the surrounding transaction, so the jobs exist exactly when their data does. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: JobSignature<Payload>,
  payloads: Payload[],
  options: EnqueueOptions & {
    /** A waiting job with the same key is replaced, and keeps its `runAt`. */
    getKey?(payload: Payload): string | undefined;
  } = {},
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const specs = payloads.map(payload => ({
    identifier: job.name,
    payload,
    run_at: options.runAt,
    max_attempts: job.maxAttempts,
    job_key: options.getKey?.(payload),
    priority: options.priority,
    queue_name: options.queueName,
    flags: [job.name],
  }));
  await executor.execute(sql`
    select from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)),
      job_key_preserve_run_at => true
    )`);
}

export function enqueueJob<Payload>(
  executor: Executor,
  job: JobSignature<Payload>,
  payload: Payload,
  { key, ...options }: EnqueueOptions & { key?: string } = {},
): Promise<void> {
  return enqueueJobs(executor, job, [payload], {
    ...options,
    getKey: () => key,
  });
}

/** Does nothing if a job with `key` is waiting or running. */
export async function enqueueJobOnce<Payload>(
  executor: Executor,
  job: JobSignature<Payload>,
  payload: Payload,
  { key, priority }: { key: string; priority: number },
): Promise<void> {
  // A conflict would lock the existing job, and a worker that met the lock would skip it.
  await executor.execute(sql`
    select graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      job_key => ${key},
      priority => ${priority}::int,
      flags => array[${job.name}::text],
      job_key_mode => 'unsafe_dedupe'
    ) where not exists (select from graphile_worker.jobs where key = ${key})`);
}

type QueuedJob = { id: string; isRunning: boolean; priority: number };

/** Null once the job has left the queue. */
export async function findJob(
  executor: Executor,
  key: string,
): Promise<QueuedJob | null> {
  const { rows } = await executor.execute<QueuedJob>(
    sql`select id, locked_at is not null as "isRunning", priority from graphile_worker.jobs where key = ${key}`,
  );
  return rows[0] ?? null;
}

/** A running job is not affected. */
export async function setJobPriority(
  executor: Executor,
  key: string,
  priority: number,
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where key = ${key}), priority => ${priority}::int)`);
}

/** A running job only loses its key, which it can notice with `findJob`. */
export async function cancelJob(
  executor: Executor,
  key: string,
): Promise<void> {
  await executor.execute(sql`select from graphile_worker.remove_job(${key})`);
}
