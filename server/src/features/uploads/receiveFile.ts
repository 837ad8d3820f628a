import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { eq } from 'drizzle-orm';
import { compact, retry } from 'es-toolkit';
import { GIGABYTE, MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import type {
  FileQuery,
  UploadOutcome,
  UploadResult,
} from '../../../../domain/schemas/uploads';
import { extendBodyDeadline } from '../../platform/http/bodyDeadline';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import { readLimitedBody } from '../../platform/http/readLimitedBody';
import type { Services } from '../../platform/services';
import { splitIntoParts } from '../../platform/storage/splitIntoParts';
import { isStorageUnavailableError } from '../../platform/storage/storage';
import { requireProjectAccess } from '../access/projectAccess';
import { createSessionEndedError } from '../access/routeRules';
import { findViewer } from '../access/tokens';
import { getCredential, type UserViewer } from '../access/viewer';
import { createTooDeepError } from '../folders/createFolder';
import { createFolderTree } from '../folders/createFolderTree';
import { combineChunkDigests } from '../media/checksum';
import { ASSEMBLY_TIMEOUT_MS } from './assembleOriginal';
import { completeUpload } from './completeUpload';
import {
  assertCanUpload,
  findAssetIdByName,
  getDestinationProjectId,
} from './destination';
import { discardUpload } from './discardUpload';
import { storeChunk } from './receiveChunk';
import { getLiveUpload } from './records';
import { assertVersionFits, createUpload } from './service';
import { uploads, type UploadRow } from './tables';

// Stands in until a body with no Content-Length has ended.
const PROVISIONAL_SIZE_BYTES = 1;
const RETRY_DELAY_STEP_MS = 250;

interface FileTarget extends FileQuery {
  projectId: string;
  /** Folder names and the file's name, separated by slashes. */
  path: string;
}

function parseFilePath({ path, assetId }: FileTarget): {
  folderNames: string[];
  name: string;
} {
  const segments = path.split('/');
  const name = segments.pop();
  const folderNames = compact(segments);
  if (!name) {
    throw createInvalidInputError("End the path with the file's name.");
  }
  if (assetId && folderNames.length > 0) {
    throw createInvalidInputError(
      "With assetId, the path is only the file's name.",
    );
  }
  if (folderNames.length > MAX_FOLDER_DEPTH) {
    throw createTooDeepError();
  }
  return { folderNames, name };
}

/** The request can last for hours, and access can end meanwhile. */
async function assertStillAuthorized(
  services: Services,
  viewer: UserViewer,
  upload: UploadRow,
): Promise<void> {
  if (!(await findViewer(services, getCredential(viewer)))) {
    throw createSessionEndedError();
  }
  await assertCanUpload(services.db, viewer, upload);
}

/** Stores the body as the upload's chunks. Throws unless it matches `expectedSha256`, if given. */
async function storeBody(
  services: Services,
  viewer: UserViewer,
  upload: UploadRow,
  request: IncomingMessage,
  expectedSha256: string | undefined,
): Promise<{ sizeBytes: number; checksum: string }> {
  const { MAX_FILE_GB } = services.settings;
  const body = readLimitedBody(
    request,
    MAX_FILE_GB * GIGABYTE,
    `A file can be up to ${MAX_FILE_GB} GB.`,
  );
  const fileHash = expectedSha256 ? createHash('sha256') : undefined;
  const digests: string[] = [];
  let sizeBytes = 0;
  for await (const bytes of splitIntoParts(body)) {
    extendBodyDeadline(request);
    await assertStillAuthorized(services, viewer, upload);
    fileHash?.update(bytes);
    const digest = createHash('sha256').update(bytes).digest('hex');
    const chunkIndex = digests.length;
    await storeChunk(services, viewer, upload, { chunkIndex, bytes, digest });
    digests.push(digest);
    sizeBytes += bytes.length;
  }
  const actualSha256 = fileHash?.digest('hex');
  if (actualSha256 !== expectedSha256) {
    throw new HttpError(
      400,
      'checksum_mismatch',
      `The file arrived with the SHA-256 ${actualSha256}, and was not kept.`,
    );
  }
  return { sizeBytes, checksum: combineChunkDigests(digests) };
}

/** Creates missing folders, so it runs only once the whole file has arrived. */
async function resolveDestination(
  services: Services,
  viewer: UserViewer,
  { folderId: parentId, name }: UploadRow,
  target: FileTarget,
): Promise<{ folderId: string; assetId: string | undefined }> {
  const { folderNames } = parseFilePath(target);
  const [folderId = parentId] =
    folderNames.length > 0
      ? await createFolderTree(services, viewer, {
          parentId,
          paths: [folderNames],
        })
      : [];
  const assetId =
    target.newVersion && !target.assetId
      ? await findAssetIdByName(services.db, folderId, name)
      : target.assetId;
  if (assetId) {
    await assertVersionFits(services.db, assetId);
  }
  return { folderId, assetId };
}

/** Makes every check that needs no body. */
async function openFileUpload(
  services: Services,
  viewer: UserViewer,
  target: FileTarget,
  { headers }: IncomingMessage,
): Promise<UploadRow> {
  const { db } = services;
  const { projectId, assetId } = target;
  const access = await requireProjectAccess(db, viewer, projectId, 'upload');
  const destination = { folderId: access.project.rootFolderId, assetId };
  if ((await getDestinationProjectId(db, destination)) !== projectId) {
    throw createNotFoundError('asset');
  }
  const uploadId = await createUpload(services, viewer, {
    ...destination,
    name: parseFilePath(target).name,
    sizeBytes: Number(headers['content-length'] ?? PROVISIONAL_SIZE_BYTES),
  });
  return getLiveUpload(db, viewer, uploadId);
}

/** The client cannot repeat the completion, so the server does while storage may be assembling the file. */
function completeWithRetries(
  services: Services,
  viewer: UserViewer,
  upload: UploadRow,
  checksum: string,
  { newVersion }: FileTarget,
): Promise<UploadOutcome> {
  const { clock } = services;
  const deadlineMs = clock.now().getTime() + ASSEMBLY_TIMEOUT_MS;
  return retry(
    async () => {
      await assertStillAuthorized(services, viewer, upload);
      return completeUpload(services, viewer, upload.id, checksum, {
        newVersion,
      });
    },
    {
      delay: attemptIndex => attemptIndex * RETRY_DELAY_STEP_MS,
      shouldRetry: error =>
        isStorageUnavailableError(error) && clock.now().getTime() < deadlineMs,
    },
  );
}

/** Uploads the body of `request` as one file. A failure keeps none of its bytes. */
export async function receiveFile(
  services: Services,
  viewer: UserViewer,
  target: FileTarget,
  request: IncomingMessage,
): Promise<UploadResult> {
  const upload = await openFileUpload(services, viewer, target, request);
  try {
    const { sizeBytes, checksum } = await storeBody(
      services,
      viewer,
      upload,
      request,
      target.sha256,
    );
    const destination = await resolveDestination(
      services,
      viewer,
      upload,
      target,
    );
    await services.db
      .update(uploads)
      .set({ ...destination, sizeBytes })
      .where(eq(uploads.id, upload.id));
    const outcome = await completeWithRetries(
      services,
      viewer,
      upload,
      checksum,
      target,
    );
    if (outcome.state === 'failed') {
      throw new Error(
        `Storage does not hold the ${sizeBytes} bytes of upload ${upload.id}`,
      );
    }
    return { assetId: outcome.assetId, versionId: outcome.versionId };
  } catch (error) {
    await discardUpload(services, upload.id);
    throw error;
  }
}
