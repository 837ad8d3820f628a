import { randomUUID } from 'node:crypto';
import { eq, max, sql } from 'drizzle-orm';
import type { FieldTimes } from '../../../../domain/fieldPatch';
import { assets, versions } from '../assets/tables';
import type { ProjectWrite } from '../sync/writeProject';

interface NewVersion {
  assetId: string;
  mediaId: string;
  uploaderId: string;
}

/** Adds the asset's newest version, which needs a review of its own. Returns its number. */
export async function insertVersion(
  { tx, revision, now }: ProjectWrite,
  version: NewVersion,
): Promise<number> {
  const versionId = randomUUID();
  const [highest] = await tx
    .select({ number: max(versions.number) })
    .from(versions)
    .where(eq(versions.assetId, version.assetId));
  const number = (highest?.number ?? 0) + 1;
  await tx
    .insert(versions)
    .values({ ...version, id: versionId, number, createdAt: now });

  const statusTime: FieldTimes = { status: now.getTime() };
  await tx
    .update(assets)
    .set({
      versionId,
      status: 'needs_review',
      fieldTimes: sql`${assets.fieldTimes} || ${JSON.stringify(statusTime)}::jsonb`,
      revision,
      updatedAt: now,
    })
    .where(eq(assets.id, version.assetId));
  return number;
}
