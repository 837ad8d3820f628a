import { and, eq } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { Comment } from '../../../../domain/schemas/comments';
import { findTitleNumber } from '../../../../domain/shareTitles';
import { matchAnyId, type Executor } from '../../platform/database';
import { matchCoveredAsset } from '../access/shareCoverage';
import { assets } from '../assets/tables';
import { shares } from '../shares/tables';
import type { Note } from './noteThreads';

/** Names the share of each pin as the Player does. It does not check access. */
export async function addShareNames(
  executor: Executor,
  comments: Comment[],
): Promise<Note[]> {
  const pins = comments.filter(
    ({ pinNumber, shareId }) => pinNumber && shareId,
  );
  if (pins.length === 0) {
    return comments;
  }
  const titleColumns = { shareId: shares.id, title: shares.title };
  const sharesById = keyBy(
    await executor
      .select(titleColumns)
      .from(shares)
      .where(
        matchAnyId(shares.id, uniq(pins.flatMap(pin => pin.shareId ?? []))),
      ),
    ({ shareId }) => shareId,
  );
  const coveringShares = await executor
    .select({
      ...titleColumns,
      createdAt: shares.createdAt,
      assetId: assets.id,
    })
    .from(assets)
    .innerJoin(
      shares,
      and(
        eq(shares.projectId, assets.projectId),
        matchCoveredAsset(shares.id, assets.id),
      ),
    )
    .where(matchAnyId(assets.id, uniq(pins.map(pin => pin.assetId))));
  const sharesByAssetId = groupBy(
    coveringShares.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    ({ assetId }) => assetId,
  );

  return comments.map(comment => {
    const share = comment.pinNumber && sharesById[comment.shareId ?? ''];
    if (!share) {
      return comment;
    }
    const number = findTitleNumber(
      share,
      sharesByAssetId[comment.assetId] ?? [],
    );
    return {
      ...comment,
      shareName: number ? `${share.title} (${number})` : share.title,
    };
  });
}
