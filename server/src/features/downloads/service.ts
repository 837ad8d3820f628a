import { and, desc, eq } from 'drizzle-orm';
import { shortenFileName } from '../../../../domain/fileNames';
import type { DownloadLink } from '../../../../domain/schemas/downloads';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  assertPermission,
  requireProjectAccess,
} from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, matchLiveVisibleVersions } from '../assets/records';
import { assets, versions } from '../assets/tables';
import { media } from '../media/tables';
import { buildDownloadName, VERSION_NAME } from './downloadName';
import { createDownloadToken, readDownloadToken } from './downloadTokens';
import type { Download } from './recordDownload';

const TOKEN_PURPOSE = 'original';

interface Original extends Omit<DownloadLink, 'url'> {
  projectId: string;
  versionId: string;
  key: string;
}

async function getOriginal(
  { db }: Services,
  viewer: Viewer,
  assetId: string,
  versionId: string | undefined,
): Promise<Original> {
  const access = await requireProjectAccess(
    db,
    viewer,
    await getAssetProjectId(db, assetId),
  );
  const [row] = await db
    .select({ name: VERSION_NAME, versionId: versions.id, media })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(assets.id, assetId),
        versionId ? eq(versions.id, versionId) : undefined,
        matchLiveVisibleVersions(access),
      ),
    )
    .orderBy(desc(versions.number))
    .limit(1);
  if (!row) {
    throw createNotFoundError('item');
  }
  assertPermission(access, 'downloadOriginal');
  return {
    projectId: access.project.id,
    versionId: row.versionId,
    key: row.media.storageKey,
    fileName: shortenFileName(
      buildDownloadName(row.name, row.media.fileExtension),
    ),
    sizeBytes: row.media.sizeBytes,
    mime: row.media.mime,
  };
}

export async function createDownloadLink(
  services: Services,
  viewer: Viewer,
  assetId: string,
  requestedVersionId: string | undefined,
): Promise<DownloadLink> {
  const { versionId, fileName, sizeBytes, mime } = await getOriginal(
    services,
    viewer,
    assetId,
    requestedVersionId,
  );
  const token = createDownloadToken(
    services,
    viewer,
    TOKEN_PURPOSE,
    `${assetId}/${versionId}`,
  );
  return { url: `/downloads/${token}`, fileName, sizeBytes, mime };
}

export async function getOriginalByToken(
  services: Services,
  token: string,
): Promise<{ original: Original; download: Download }> {
  const { viewer, subject } = await readDownloadToken(
    services,
    TOKEN_PURPOSE,
    token,
  );
  const [assetId = '', versionId] = subject.split('/');
  const original = await getOriginal(services, viewer, assetId, versionId);
  const { projectId } = original;
  return {
    original,
    download: { viewer, projectId, versionIds: [original.versionId] },
  };
}
