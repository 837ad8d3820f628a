import { randomUUID } from 'node:crypto';
import { eq, max, sql } from 'drizzle-orm';
import { isCaptionFileName } from '../../../../domain/captionFiles';
import { assets, versions } from '../assets/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { refreshNewestVersions } from './refreshNewestVersions';

interface NewVersion {
  assetId: string;
  mediaId: string;
  uploaderId: string | null;
  name: string;
}

/** Adds the asset's newest version, and returns its number. Only a caption file needs no review of its own. */
export async function insertVersion(
  write: ProjectWrite,
  version: NewVersion,
): Promise<number> {
  const { tx, now } = write;
  const versionId = randomUUID();
  const [highest] = await tx
    .select({ number: max(versions.number) })
    .from(versions)
    .where(eq(versions.assetId, version.assetId));
  const number = (highest?.number ?? 0) + 1;
  await tx.insert(versions).values({
    ...version,
    id: versionId,
    number,
    name: sql`nullif(${version.name}, (select name from ${assets} where id = ${version.assetId}))`,
    savedStatus: isCaptionFileName(version.name) ? 'none' : 'needs_review',
    createdAt: now,
  });
  await refreshNewestVersions(write, [version.assetId]);
  return number;
}
