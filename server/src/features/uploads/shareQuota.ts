import { and, ne, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { MAX_RECEIVED_FILES } from '../../../../domain/limits';
import { acquireAdvisoryLock } from '../../platform/advisoryLock';
import { matchAnyId, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { ShareRow } from '../shares/tables';
import { uploads, type UploadRow } from './tables';

/** An upload that is paused, or idle for this long, gives up its room when another needs it. */
export const RESERVATION_TIMEOUT_MS = 30 * 60_000;

/** A received file, or the declared size of an unfinished upload. */
type Reservation = {
  sizeBytes: number;
  /** The id of an upload that may be evicted. */
  idleUploadId: string | null;
};

/** Longest idle first. It is one statement, so an upload that completes meanwhile counts exactly once. */
async function listReservations(
  executor: Executor,
  shareId: string,
  now: Date,
): Promise<Reservation[]> {
  const cutoff = new Date(now.getTime() - RESERVATION_TIMEOUT_MS);
  const { rows } = await executor.execute<Reservation>(sql`
    select size_bytes::float8 as "sizeBytes", active_at,
      case when paused or active_at < ${cutoff.toISOString()}::timestamptz then id end as "idleUploadId"
    from uploads, lateral (
      select coalesce(max(received_at), uploads.created_at) as active_at from upload_chunks where upload_id = uploads.id
    ) as activity
    where share_id = ${shareId} and state in ('open', 'verified')
    union all
    select size_bytes, null, null
    from received_files join media on media.id = received_files.media_id where share_id = ${shareId}
    order by active_at`);
  return rows;
}

function getFreeBytes(share: ShareRow, reservations: Reservation[]): number {
  const usedBytes = sumBy(reservations, entry => entry.sizeBytes);
  return reservations.length < MAX_RECEIVED_FILES
    ? Math.max(0, share.uploadLimitBytes - usedBytes)
    : 0;
}

/** The largest file that `reserveQuota` would accept now. */
export async function getRemainingBytes(
  executor: Executor,
  share: ShareRow,
  now: Date,
): Promise<number> {
  const reservations = await listReservations(executor, share.id, now);
  return getFreeBytes(
    share,
    reservations.filter(entry => !entry.idleUploadId),
  );
}

export function assertFits(sizeBytes: number, freeBytes: number): void {
  if (sizeBytes > freeBytes) {
    throw new HttpError(
      413,
      'upload_limit',
      'This link has no room for this file.',
    );
  }
}

/**
 * Makes room for `sizeBytes` until `tx` ends, which must insert the upload. Returns the evicted
 * uploads, whose bytes the caller deletes.
 */
export async function reserveQuota(
  tx: Executor,
  share: ShareRow,
  sizeBytes: number,
  now: Date,
): Promise<UploadRow[]> {
  await acquireAdvisoryLock(tx, `upload quota ${share.id}`);
  const reservations = await listReservations(tx, share.id, now);
  const kept = new Set(reservations);
  const evictedIds: string[] = [];
  for (const entry of reservations) {
    if (entry.idleUploadId && sizeBytes > getFreeBytes(share, [...kept])) {
      kept.delete(entry);
      evictedIds.push(entry.idleUploadId);
    }
  }
  const evictedRows = await tx
    .update(uploads)
    .set({ state: 'discarded' })
    .where(and(matchAnyId(uploads.id, evictedIds), ne(uploads.state, 'done')))
    .returning();
  // An upload that completed meanwhile keeps its room.
  const isEvicted = evictedRows.length === evictedIds.length;
  assertFits(sizeBytes, isEvicted ? getFreeBytes(share, [...kept]) : 0);
  return evictedRows;
}
