import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import { groupBy, mapValues, uniqBy } from 'es-toolkit';
import type { CaptionTrack } from '../../../../domain/schemas/captions';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { matchSharedCaptionLinks } from '../access/rowFilters';
import { defineScopedQuery } from '../access/scopedQuery';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import { parseCaptionName } from './captionNames';
import { captionLinks } from './tables';

const listLinkRows = defineScopedQuery((executor, { viewer: { share } }) =>
  executor
    .select({
      link: captionLinks,
      assetId: assets.id,
      name: assets.name,
      previews: media.previews,
      error: media.previewError,
    })
    .from(captionLinks)
    .innerJoin(versions, eq(versions.id, captionLinks.fileVersionId))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        matchAnyId(
          captionLinks.videoVersionId,
          sql.placeholder('videoVersionIds'),
        ),
        share ? matchSharedCaptionLinks(share.id) : undefined,
        isNull(versions.deletedAt),
        not(assets.deleted),
      ),
    )
    .orderBy(assets.createdAt, assets.nameKey, desc(versions.number)),
);

/** By video version: of each live caption file, the newest linked version that `access` may see. */
export async function listCaptionTracks(
  executor: Executor,
  access: ProjectAccess,
  videoVersionIds: string[],
): Promise<Record<string, CaptionTrack[]>> {
  if (videoVersionIds.length === 0) {
    return {};
  }
  const isVisitor = access.role === 'visitor';
  const rows = await listLinkRows(executor, access, { videoVersionIds });
  const entries = uniqBy(
    rows,
    row => row.link.videoVersionId + row.assetId,
  ).flatMap(
    ({
      link: { id, state, videoVersionId },
      assetId,
      name,
      previews,
      error,
    }) => {
      const { cuesKey = null } = previews;
      if (state === 'removed' || (isVisitor && !cuesKey)) {
        return [];
      }
      const track: CaptionTrack = {
        id,
        assetId: isVisitor ? null : assetId,
        name,
        language: parseCaptionName(name).language,
        cuesKey,
        error,
        shareState: state,
      };
      return { videoVersionId, track };
    },
  );
  return mapValues(
    groupBy(entries, entry => entry.videoVersionId),
    group => group.map(entry => entry.track),
  );
}
