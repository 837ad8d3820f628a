import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { SharedAsset } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets, versions } from '../assets/tables';
import { loadReviewResolver, selectReview } from '../decisions/selectReview';
import {
  describeShareReview,
  loadCountedInvitees,
} from '../decisions/visibleReviews';
import type { SharedVersionRow } from './sharedAssets';
import type { ShareRow } from './tables';

type ReviewLookup = (
  asset: SharedVersionRow,
) => Pick<SharedAsset, 'verdict' | 'approval'>;

/** The lookup gives each of `sharedAssets` the verdict and counts that its share's visitors see. */
export async function loadShareReviews(
  executor: Executor,
  shareRows: ShareRow[],
  sharedAssets: SharedVersionRow[],
): Promise<ReviewLookup> {
  const rows = await executor
    .select({ id: versions.id, review: selectReview(versions.id) })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      matchAnyId(
        versions.id,
        sharedAssets.map(asset => asset.versionId),
      ),
    );
  const reviews = new Map(rows.map(({ id, review }) => [id, review]));
  const resolveReview = await loadReviewResolver(executor, [
    ...reviews.values(),
  ]);
  const inviteesByShareId = await loadCountedInvitees(executor, shareRows);
  return ({ shareId, versionId }) => {
    const { verdict, approval } = describeShareReview(
      resolveReview(
        reviews.get(versionId) ?? { decisions: [], requestIds: [] },
      ),
      shareId,
      inviteesByShareId[shareId],
    );
    return {
      verdict: verdict === 'waiting' ? null : verdict,
      approval: approval && pick(approval, ['approvedCount', 'approverCount']),
    };
  };
}
