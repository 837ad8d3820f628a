import { eq } from 'drizzle-orm';
import {
  FILE_CORRUPTED_MESSAGE,
  type FileQuery,
  type UploadOutcome,
} from '../../../../domain/schemas/uploads';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getAuthorColumns } from '../access/authors';
import { isUserViewer, type Viewer } from '../access/viewer';
import { insertAsset } from '../assets/insertAsset';
import { reconcileCaptions } from '../captions/reconcileCaptions';
import { linkCaptionFile } from '../captions/service';
import {
  describeOriginal,
  insertMedia,
  type NewMedia,
} from '../media/insertMedia';
import { recordActivity } from '../activity/recordActivity';
import { receivedFiles } from '../shares/tables';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { insertVersion } from '../versions/insertVersion';
import { assembleOriginal } from './assembleOriginal';
import {
  findAssetIdByName,
  getDestinationAsset,
  getDestinationProjectId,
} from './destination';
import { discardUpload } from './discardUpload';
import {
  createUploadGoneError,
  findOwnUpload,
  getUploadResult,
  lockUpload,
} from './records';
import { uploads, type UploadRow } from './tables';
import { requireUploadFolderId } from './visitorUploads';

type CompletionOptions = Partial<Pick<FileQuery, 'newVersion'>>;

/** Checks again under the lock: the destination may have been deleted meanwhile, or the share changed. */
async function resolveFolderId(
  { tx, now, access: { viewer } }: AuthorizedWrite,
  upload: UploadRow,
): Promise<string> {
  if (!isUserViewer(viewer)) {
    return requireUploadFolderId(tx, viewer, now);
  }
  await getDestinationProjectId(tx, upload);
  return upload.folderId;
}

/** The asset that gets `upload` as a version, if any. Valid only under the project's lock. */
async function findVersionedAssetId(
  { tx }: AuthorizedWrite,
  { assetId, folderId, name }: UploadRow,
  { newVersion }: CompletionOptions,
): Promise<string | undefined> {
  if (assetId) {
    return (await getDestinationAsset(tx, assetId)).id;
  }
  return newVersion ? findAssetIdByName(tx, folderId, name) : undefined;
}

/** Turns a verified upload into an asset or a version, once. Returns the asset's id. */
async function attachOriginal(
  write: AuthorizedWrite,
  uploadId: string,
  newMedia: NewMedia,
  options: CompletionOptions,
): Promise<string> {
  const { tx } = write;
  const { viewer } = write.access;
  const upload = await lockUpload(tx, uploadId);
  if (upload.state === 'done' && upload.assetId) {
    return upload.assetId;
  }
  if (upload.state === 'discarded') {
    throw createUploadGoneError();
  }
  if (upload.paused) {
    throw new HttpError(
      409,
      'upload_paused',
      'This upload was stopped. Retry to finish it.',
    );
  }
  const folderId = await resolveFolderId(write, upload);

  await insertMedia(write, newMedia);
  const shareId = viewer.share?.id;
  if (shareId) {
    await tx
      .insert(receivedFiles)
      .values({ mediaId: newMedia.id, shareId, ...getAuthorColumns(viewer) });
  }
  const { name, mediaId, userId: uploaderId } = upload;
  const versionedAssetId = await findVersionedAssetId(write, upload, options);
  const assetId =
    versionedAssetId ??
    (await insertAsset(write, { folderId, name, mediaId, uploaderId }));
  const versionNumber = versionedAssetId
    ? await insertVersion(write, { assetId, name, mediaId, uploaderId })
    : 1;
  if (upload.captionedVersionId) {
    await linkCaptionFile(write, upload.captionedVersionId, assetId);
  }
  await reconcileCaptions(write);
  await tx
    .update(uploads)
    .set({ state: 'done', assetId })
    .where(eq(uploads.id, uploadId));
  await recordActivity(write, viewer, {
    type: 'upload',
    assetId,
    versionNumber,
    shareId,
  });
  return assetId;
}

/** Each step is idempotent, so the request can be repeated after a crash or a lost reply. */
export async function completeUpload(
  services: Services,
  viewer: Viewer,
  uploadId: string,
  checksum: string,
  options: CompletionOptions = {},
): Promise<UploadOutcome> {
  const upload = await findOwnUpload(services.db, viewer, uploadId);
  if (!upload) {
    throw createUploadGoneError();
  }
  const describeSuccess = async (assetId: string): Promise<UploadOutcome> => ({
    state: 'done',
    ...(await getUploadResult(services.db, assetId, upload.mediaId)),
  });
  if (upload.state === 'done' && upload.assetId) {
    return describeSuccess(upload.assetId);
  }
  if (!(await assembleOriginal(services, upload, checksum))) {
    await discardUpload(services, uploadId);
    return { state: 'failed', error: FILE_CORRUPTED_MESSAGE };
  }

  const newMedia = await describeOriginal(services.storage, {
    ...upload,
    checksum,
  });
  const assetId = await writeProjectAs(
    services,
    viewer,
    {
      projectId:
        viewer.share?.projectId ??
        (await getDestinationProjectId(services.db, upload)),
      permission: 'upload',
      event: upload.assetId ? 'version.created' : 'asset.created',
    },
    write => attachOriginal(write, uploadId, newMedia, options),
  );
  return describeSuccess(assetId);
}
