import { and, eq, inArray } from 'drizzle-orm';
import { pick, uniq } from 'es-toolkit';
import type { SharedAsset } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { approvalRequests, approvalVersions } from '../approvals/tables';
import { assets, versions } from '../assets/tables';
import { loadReviewResolver, selectReview } from '../decisions/selectReview';
import { decisions } from '../decisions/tables';
import {
  describeShareReview,
  loadCountedInvitees,
} from '../decisions/visibleReviews';
import type { SharedVersionRow } from './sharedAssets';
import type { ShareRow } from './tables';

export type ReviewLookup = (
  asset: SharedVersionRow,
) => Pick<SharedAsset, 'verdict' | 'approval'>;

/** The lookup gives each of `sharedAssets` the verdict and counts that its share's visitors see. */
export async function loadShareReviews(
  executor: Executor,
  shareRows: ShareRow[],
  sharedAssets: SharedVersionRow[],
): Promise<ReviewLookup> {
  const shareIds = shareRows.map(({ id }) => id);
  // A share counts only its own decisions and requests, so other versions need no review.
  const reviewedVersionIds = executor
    .select({ id: decisions.versionId })
    .from(decisions)
    .where(matchAnyId(decisions.shareId, shareIds))
    .union(
      executor
        .select({ id: approvalVersions.versionId })
        .from(approvalVersions)
        .innerJoin(
          approvalRequests,
          eq(approvalRequests.id, approvalVersions.requestId),
        )
        .where(matchAnyId(approvalRequests.shareId, shareIds)),
    );
  const rows = await executor
    .select({ id: versions.id, review: selectReview(versions.id) })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      and(
        matchAnyId(
          versions.id,
          uniq(sharedAssets.map(asset => asset.versionId)),
        ),
        inArray(versions.id, reviewedVersionIds),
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
