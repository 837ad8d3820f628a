import { and, eq, isNull, not } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { sanitizeUploadName } from '../../../../domain/names';
import type {
  FindCopiesRequest,
  PossibleCopy,
} from '../../../../domain/schemas/uploads';
import { toNameKey } from '../../../../domain/text';
import { enqueueJobOnce } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { storeChecksumJob } from '../media/checksum';
import { media } from '../media/tables';
import { assertCanUpload } from './destination';

/** The folder's versions of that size which have that name, or were uploaded under it. */
export async function listPossibleCopies(
  { db }: Services,
  viewer: UserViewer,
  request: FindCopiesRequest,
): Promise<PossibleCopy[]> {
  await assertCanUpload(db, viewer, request);
  const name = sanitizeUploadName(request.name);
  // Each condition has an index, which their disjunction could not use.
  const nameConditions = [
    eq(assets.nameKey, toNameKey(name)),
    eq(media.uploadedName, name),
  ];
  const rowLists = await Promise.all(
    nameConditions.map(hasName =>
      db
        .select({
          assetId: assets.id,
          versionId: versions.id,
          mediaId: media.id,
          checksum: media.checksum,
        })
        .from(assets)
        .innerJoin(versions, eq(versions.assetId, assets.id))
        .innerJoin(media, eq(media.id, versions.mediaId))
        .where(
          and(
            hasName,
            eq(assets.folderId, request.folderId),
            eq(media.sizeBytes, request.sizeBytes),
            not(assets.deleted),
            isNull(versions.deletedAt),
          ),
        ),
    ),
  );

  const rows = uniqBy(rowLists.flat(), row => row.versionId);
  for (const { mediaId } of rows.filter(row => row.checksum === null)) {
    await enqueueJobOnce(
      db,
      storeChecksumJob,
      { mediaId },
      { key: `${storeChecksumJob.name}:${mediaId}`, priority: 0 },
    );
  }
  return rows.map(({ assetId, versionId, checksum }) => ({
    assetId,
    versionId,
    checksum,
  }));
}
