import { and, eq, inArray, isNull, ne, not } from 'drizzle-orm';
import type { ProjectPermission } from '../../../../domain/permissions';
import type { Executor } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import { writeProjectAs, type ProjectWrite } from '../writing/writeProject';
import { IS_CAPTION_MEDIA, refreshCaptionedVideos } from './reconcileCaptions';
import { captionLinks, type CaptionLinkRow } from './tables';

const EVENT = 'captions.updated';

/** The asset of a live video version. It does not check access. */
async function findVideo(
  executor: Executor,
  versionId: string,
): Promise<{ id: string; projectId: string } | undefined> {
  const [video] = await executor
    .select({ id: assets.id, projectId: assets.projectId })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(versions.id, versionId),
        eq(media.kind, 'video'),
        isNull(versions.deletedAt),
        not(assets.deleted),
      ),
    );
  return video;
}

/** Links the file's newest version. Resolves to false unless the project has that video and caption file. */
export async function linkCaptionFile(
  write: ProjectWrite,
  videoVersionId: string,
  fileId: string,
): Promise<boolean> {
  const { tx, projectId } = write;
  const video = await findVideo(tx, videoVersionId);
  const [file] = await tx
    .select({ versionId: assets.versionId })
    .from(assets)
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(assets.id, fileId),
        eq(assets.projectId, projectId),
        not(assets.deleted),
        IS_CAPTION_MEDIA,
      ),
    );
  if (!file || video?.projectId !== projectId) {
    return false;
  }
  await tx
    .insert(captionLinks)
    .values({ videoVersionId, fileVersionId: file.versionId })
    .onConflictDoUpdate({
      target: [captionLinks.videoVersionId, captionLinks.fileVersionId],
      set: { state: 'pending' },
      setWhere: eq(captionLinks.state, 'removed'),
    });
  await refreshCaptionedVideos(write, [video.id]);
  return true;
}

/** Idempotent. */
export async function addCaptionTrack(
  services: Services,
  viewer: UserViewer,
  videoVersionId: string,
  fileId: string,
): Promise<void> {
  const video = await findVideo(services.db, videoVersionId);
  if (!video) {
    throw createNotFoundError('item');
  }
  await writeProjectAs(
    services,
    viewer,
    { projectId: video.projectId, permission: 'upload', event: EVENT },
    async write => {
      if (!(await linkCaptionFile(write, videoVersionId, fileId))) {
        throw createInvalidInputError(
          'Choose an SRT or WebVTT file from this project.',
        );
      }
    },
  );
}

/** Runs `apply` on an active link under the project's lock, after checking `permission`. */
async function writeLink(
  services: Services,
  viewer: UserViewer,
  { linkId, permission }: { linkId: string; permission: ProjectPermission },
  apply: (tx: Executor, link: CaptionLinkRow) => Promise<unknown>,
): Promise<void> {
  const getRows = async (executor: Executor) => {
    const [link] = await executor
      .select()
      .from(captionLinks)
      .where(
        and(eq(captionLinks.id, linkId), ne(captionLinks.state, 'removed')),
      );
    const video = link && (await findVideo(executor, link.videoVersionId));
    if (!link || !video) {
      throw createNotFoundError('item');
    }
    return { link, video };
  };
  const { projectId } = (await getRows(services.db)).video;
  await writeProjectAs(
    services,
    viewer,
    { projectId, permission, event: EVENT },
    async write => {
      const { link, video } = await getRows(write.tx);
      await apply(write.tx, link);
      await refreshCaptionedVideos(write, [video.id]);
    },
  );
}

export function setCaptionTrackShared(
  services: Services,
  viewer: UserViewer,
  linkId: string,
  isShared: boolean,
): Promise<void> {
  return writeLink(
    services,
    viewer,
    { linkId, permission: 'manageShares' },
    tx =>
      tx
        .update(captionLinks)
        .set({ state: isShared ? 'shared' : 'withheld' })
        .where(eq(captionLinks.id, linkId)),
  );
}

/** Removes every version of the file from that version of the video. */
export function removeCaptionTrack(
  services: Services,
  viewer: UserViewer,
  linkId: string,
): Promise<void> {
  return writeLink(
    services,
    viewer,
    { linkId, permission: 'upload' },
    (tx, link) => {
      const fileIds = tx
        .select({ id: versions.assetId })
        .from(versions)
        .where(eq(versions.id, link.fileVersionId));
      const fileVersionIds = tx
        .select({ id: versions.id })
        .from(versions)
        .where(inArray(versions.assetId, fileIds));
      return tx
        .update(captionLinks)
        .set({ state: 'removed' })
        .where(
          and(
            eq(captionLinks.videoVersionId, link.videoVersionId),
            inArray(captionLinks.fileVersionId, fileVersionIds),
          ),
        );
    },
  );
}
