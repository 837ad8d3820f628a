import { eq } from 'drizzle-orm';
import { canReviewMedia } from '../../../../domain/shareRules';
import { matchAnyId } from '../../platform/database';
import { media } from '../media/tables';
import type { AuthorizedWrite } from '../writing/writeProject';
import { versions } from './tables';

/** Those of `versionIds` that a share's visitor can neither preview nor download. */
export async function listUnviewableVersionIds(
  { tx, access }: AuthorizedWrite,
  versionIds: string[],
): Promise<string[]> {
  if (!access.viewer.share) {
    return [];
  }
  const { kind, previews, previewError } = media;
  const rows = await tx
    .select({ id: versions.id, kind, previews, previewError })
    .from(versions)
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(versions.id, versionIds));
  const canDownload = access.permissions.includes('downloadOriginal');
  return rows
    .filter(row => !canReviewMedia({ ...row, ...row.previews }, canDownload))
    .map(row => row.id);
}
