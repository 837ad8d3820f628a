import { dirname } from 'node:path/posix';
import { and, eq, lt } from 'drizzle-orm';
import { WATERMARK_RETENTION_DAYS } from '../../../../../domain/limits';
import type { Watermark } from '../../../media/watermark/watermark';
import type { Services } from '../../../platform/services';
import { hashValue } from '../../../platform/signing';
import type { Viewer } from '../../access/viewer';
import { findWatermarkIdentity } from '../../access/watermark';
import { storeOnce } from '../stream/onDemandFiles';
import { watermarkDirectories } from '../tables';

const RETENTION_MS = WATERMARK_RETENTION_DAYS * 24 * 3_600_000;

/** What is burned into the viewer's pictures now. Null for a guest who has given no name. */
export async function findWatermark(
  { db, clock }: Services,
  viewer: Viewer,
): Promise<Watermark | null> {
  const identity = await findWatermarkIdentity(db, viewer);
  return (
    identity && { ...identity, date: clock.now().toISOString().slice(0, 10) }
  );
}

/** A copy lies under the prefix of its media or attachment, and so is deleted with that. */
export function getMarkedKey(sourceKey: string, watermark: Watermark): string {
  const segments = sourceKey.split('/');
  const ownerLength = segments[0] === 'attachments' ? 2 : 1;
  return [
    ...segments.slice(0, ownerLength),
    `marked-${hashValue([watermark.label, watermark.isVerified, watermark.date])}`,
    segments.slice(ownerLength).join('_'),
  ].join('/');
}

/** Records the directory first, so that no file escapes the sweep. */
export async function storeSweptFile(
  services: Services,
  storageKey: string,
  content: Buffer | string,
): Promise<void> {
  const writtenAt = services.clock.now();
  await services.db
    .insert(watermarkDirectories)
    .values({ prefix: dirname(storageKey), writtenAt })
    .onConflictDoUpdate({
      target: watermarkDirectories.prefix,
      set: { writtenAt },
    });
  await storeOnce(services, storageKey, content);
}

/** Whatever a viewer still needs is made again on request. */
export async function deleteMarkedCopies({
  db,
  storage,
  clock,
}: Services): Promise<void> {
  const isExpired = lt(
    watermarkDirectories.writtenAt,
    new Date(clock.now().getTime() - RETENTION_MS),
  );
  const rows = await db.select().from(watermarkDirectories).where(isExpired);
  for (const { prefix } of rows) {
    await storage.deletePrefix(prefix);
    await db
      .delete(watermarkDirectories)
      .where(and(eq(watermarkDirectories.prefix, prefix), isExpired));
  }
}
