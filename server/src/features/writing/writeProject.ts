import AsyncLock from 'async-lock';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { ProjectPermission } from '../../../../domain/permissions';
import type { ProjectEvent } from '../../../../domain/schemas/sync';
import type { Database, Executor } from '../../platform/database';
import {
  createBusyError,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { changesOverview, LIVE_CHANNEL } from './announcements';
import { reconcileFollowedFolders } from './followedFolders/reconcileFollowedFolders';
import { revisions } from './tables';

const LOCK_TIMEOUT_MS = 10_000;
// PostgreSQL then releases the project's lock of a writer whose connection was lost unnoticed.
const IDLE_WRITER_TIMEOUT_MS = 60_000;

/** An open transaction that holds one project's lock. Do no file or network work in it. */
export interface ProjectWrite {
  tx: Executor;
  projectId: string;
  /** Stamp every changed folder, asset, comment and decision with this. */
  revision: number;
  now: Date;
}

export interface AuthorizedWrite extends ProjectWrite {
  access: ProjectAccess;
}

interface WriteOptions {
  projectId: string;
  event: ProjectEvent;
  editId?: string;
}

// Writers queue here before they take a connection, so one busy project cannot drain the pool.
const writeQueues = new WeakMap<Database, AsyncLock>();

function getWriteQueue(db: Database): AsyncLock {
  const queue = writeQueues.get(db) ?? new AsyncLock({ maxPending: Infinity });
  writeQueues.set(db, queue);
  return queue;
}

/** Locks the project's row, which makes revision order equal commit order. NOTIFY fires on commit. */
export async function beginRevision(
  tx: Executor,
  { projectId, event, editId }: WriteOptions,
  now: Date,
): Promise<ProjectWrite> {
  const timestamp = sql`${now.toISOString()}::timestamptz`;
  // The join with `timeout` sets it for the transaction before the update waits for the lock.
  const { rows } = await tx.execute<{ revision: string }>(sql`
    with timeout as (
      select set_config('lock_timeout', ${String(LOCK_TIMEOUT_MS)}, true),
        set_config('idle_in_transaction_session_timeout', ${String(IDLE_WRITER_TIMEOUT_MS)}, true)
    ), project as (
      update projects
      set revision = revision + 1,
          updated_at = ${changesOverview(event) ? timestamp : sql`updated_at`}
      from timeout
      where id = ${projectId}
      returning id, revision
    ), logged as (
      insert into revisions (project_id, revision, event, edit_id, created_at)
      select id, revision, ${event}, ${editId ?? null}::uuid, ${timestamp} from project
    )
    select revision,
      pg_notify(${LIVE_CHANNEL}, json_build_object('projectId', id, 'revision', revision)::text)
    from project`);
  if (!rows[0]) {
    throw createNotFoundError('item');
  }
  return { tx, projectId, revision: Number(rows[0].revision), now };
}

/** Runs `write` as one revision of the project, with no access check. For jobs. */
export function writeProject<Result>(
  { db, clock }: Services,
  options: WriteOptions,
  write: (projectWrite: ProjectWrite) => Promise<Result>,
): Promise<Result> {
  const queuedAtMs = performance.now();
  return getWriteQueue(db).acquire(options.projectId, async () => {
    if (performance.now() - queuedAtMs > LOCK_TIMEOUT_MS) {
      throw createBusyError();
    }
    return db.transaction(async tx =>
      write(await beginRevision(tx, options, clock.now())),
    );
  });
}

/** Like `writeProject`, after checking `permission` under the lock. Followed folders are then reconciled with the viewer's rights. */
export function writeProjectAs<Result>(
  services: Services,
  viewer: Viewer,
  options: WriteOptions & { permission: ProjectPermission },
  write: (authorizedWrite: AuthorizedWrite) => Promise<Result>,
): Promise<Result> {
  return writeProject(services, options, async projectWrite => {
    const access = await requireProjectAccess(
      projectWrite.tx,
      viewer,
      options.projectId,
      options.permission,
    );
    const result = await write({ ...projectWrite, access });
    await reconcileFollowedFolders(projectWrite, {
      event: options.event,
      writer: viewer,
      canShare: access.permissions.includes('manageShares'),
    });
    return result;
  });
}

/** Forces a reload on devices that have not seen `revision`, as after its tombstones are purged. */
export async function invalidateCursorsBefore(
  { tx, projectId }: ProjectWrite,
  revision: number,
): Promise<void> {
  await tx
    .update(revisions)
    .set({ nonce: sql`gen_random_uuid()` })
    .where(
      and(eq(revisions.projectId, projectId), lt(revisions.revision, revision)),
    );
}
