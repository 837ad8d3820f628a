import { eq } from 'drizzle-orm';
import type { Studio } from '../../../../domain/schemas/studios';
import { choosePoster, resolveLayout } from '../../../../domain/shareRules';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { checkCachedAccess } from '../access/accessCache';
import { getShareState } from '../access/shareState';
import { canSeeCleanPictures } from '../access/watermark';
import { VERSION_THUMBNAILS, versions } from '../assets/tables';
import { media } from '../media/tables';
import { getStudio } from '../workspaces/studios';
import { listGalleryAssets } from './sharedAssets';
import { findShareByToken } from './shareRows';
import type { ShareRow } from './tables';

const POSTER_PIXEL_WIDTH = 640;

/** What a link shows before any script runs, and in a messaging app's preview. */
export interface ShareCover {
  share: ShareRow;
  layout: ShareRow['layout'];
  studio: Studio;
  poster: ReturnType<typeof choosePoster>;
  /** The key of each size of the first asset's picture. */
  thumbnailKeys: string[];
}

async function findCoverContent(
  db: Executor,
  share: ShareRow,
): Promise<Omit<ShareCover, 'share'> | null> {
  const sharedAssets = await listGalleryAssets(db, share);
  const [firstAsset] = sharedAssets;
  if (!firstAsset) {
    return null;
  }
  const [row] = await db
    .select({ thumbnails: VERSION_THUMBNAILS })
    .from(versions)
    .innerJoin(media, eq(media.id, firstAsset.mediaId))
    .where(eq(versions.id, firstAsset.versionId));
  const thumbnails = row?.thumbnails ?? [];
  return {
    layout: resolveLayout(share.layout, sharedAssets.length),
    studio: await getStudio(db, share.projectId),
    poster: canSeeCleanPictures({ share })
      ? choosePoster(thumbnails, POSTER_PIXEL_WIDTH)
      : null,
    thumbnailKeys: thumbnails.map(({ key }) => key),
  };
}

/** Null unless the share is live, has assets, and has no gate. Reading it is not a view. */
export async function findShareCover(
  services: Services,
  token: string,
): Promise<ShareCover | null> {
  const { db, clock } = services;
  const share = await findShareByToken(db, token);
  if (
    share?.visibility !== 'public' ||
    share.passcodeHash !== null ||
    getShareState(share, clock.now()) !== 'live'
  ) {
    return null;
  }
  const content = await checkCachedAccess(services, loadCached =>
    loadCached(`cover ${share.id} ${share.revision}`, () =>
      findCoverContent(db, share),
    ),
  );
  return content && { share, ...content };
}
