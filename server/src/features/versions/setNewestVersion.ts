import { eq, sql } from 'drizzle-orm';
import type { FieldTimes } from '../../../../domain/fieldPatch';
import { assets, versions } from '../assets/tables';
import type { ProjectWrite } from '../writing/writeProject';

/** Status describes the newest version, so it is saved with the outgoing one and read from the incoming one. */
export async function setNewestVersion(
  { tx, revision, now }: ProjectWrite,
  assetId: string,
  versionId: string,
): Promise<void> {
  await tx
    .update(versions)
    .set({ savedStatus: sql`${assets.status}` })
    .from(assets)
    .where(
      sql`${assets.id} = ${assetId} and ${versions.id} = ${assets.versionId}`,
    );

  const statusTime: FieldTimes = { status: now.getTime() };
  await tx
    .update(assets)
    .set({
      versionId,
      status: sql`(select saved_status from versions where id = ${versionId})`,
      fieldTimes: sql`${assets.fieldTimes} || ${JSON.stringify(statusTime)}::jsonb`,
      revision,
      updatedAt: now,
    })
    .where(eq(assets.id, assetId));
}
