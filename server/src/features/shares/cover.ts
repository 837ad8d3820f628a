import { eq } from 'drizzle-orm';
import { choosePoster, resolveLayout } from '../../../../domain/shareRules';
import type { Services } from '../../platform/services';
import { getShareState } from '../access/shareState';
import { media } from '../media/tables';
import { listSharedAssets } from './sharedAssets';
import { findShareByToken, getStudioName } from './shareRows';
import type { ShareRow } from './tables';

const POSTER_PIXEL_WIDTH = 640;

/** What a link shows before any script runs, and in a messaging app's preview. */
export interface ShareCover {
  share: ShareRow;
  layout: ShareRow['layout'];
  studioName: string;
  poster: ReturnType<typeof choosePoster>;
}

/** Null unless the share is live, has assets, and has no gate. Reading it is not a view. */
export async function findShareCover(
  { db, clock }: Services,
  token: string,
): Promise<ShareCover | null> {
  const share = await findShareByToken(db, token);
  if (
    share?.visibility !== 'public' ||
    share.passcodeHash !== null ||
    getShareState(share, clock.now()) !== 'live'
  ) {
    return null;
  }
  const sharedAssets = await listSharedAssets(db, [share.id]);
  const [firstAsset] = sharedAssets;
  if (!firstAsset) {
    return null;
  }
  const [row] = await db
    .select({ previews: media.previews })
    .from(media)
    .where(eq(media.id, firstAsset.mediaId));
  return {
    share,
    layout: resolveLayout(share.layout, sharedAssets.length),
    studioName: await getStudioName(db, share),
    poster: choosePoster(row?.previews.thumbnails ?? [], POSTER_PIXEL_WIDTH),
  };
}
