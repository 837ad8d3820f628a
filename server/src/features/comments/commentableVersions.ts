import { and, desc, eq, sql } from 'drizzle-orm';
import type { Version } from '../../../../domain/schemas/assets';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { defineScopedQuery } from '../access/scopedQuery';
import { matchLiveVisibleVersions } from '../assets/records';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';

/** What a comment's position is validated against. */
export type CommentableVersion = Pick<
  Version,
  'versionId' | 'kind' | 'durationMs' | 'frameTiming' | 'pageCount'
>;

const listVersionRows = defineScopedQuery(
  (executor, scope) =>
    executor
      .select({
        versionId: versions.id,
        kind: media.kind,
        durationMs: media.durationMs,
        previews: media.previews,
      })
      .from(assets)
      .innerJoin(versions, eq(versions.assetId, assets.id))
      .innerJoin(media, eq(media.id, versions.mediaId))
      .where(
        and(
          eq(assets.id, sql.placeholder('assetId')),
          matchLiveVisibleVersions(scope),
        ),
      )
      .orderBy(desc(versions.number)),
  'list_commentable_versions',
);

/** The versions that `access` may see, newest first. Throws 404 if there is none. */
export async function listCommentableVersions(
  executor: Executor,
  access: ProjectAccess,
  assetId: string,
): Promise<CommentableVersion[]> {
  const rows = await listVersionRows(executor, access, { assetId });
  if (rows.length === 0) {
    throw createNotFoundError('item');
  }
  return rows.map(({ previews: { frameTiming, pageCount }, ...row }) => ({
    frameTiming,
    pageCount,
    ...row,
  }));
}
