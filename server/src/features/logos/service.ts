import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { enqueueJob } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { readPictureBody } from '../attachments/readPictureBody';
import { getLogoKeys } from '../workspaces/studios';
import { processLogoJob, updateLogoState } from './jobs';

const UPLOADS_PER_USER: RateLimit = {
  name: 'logo-user',
  maxAttempts: 30,
  windowSeconds: 3600,
};

/** The current logo stays until a worker has decoded the new one. */
export async function receiveLogo(
  { db, storage }: Services,
  viewer: UserViewer,
  workspaceId: string,
  request: IncomingMessage,
): Promise<void> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  await consumeAttempt(db, UPLOADS_PER_USER, viewer.userId);
  const bytes = await readPictureBody(request);
  const logoId = randomUUID();
  await storage.writeObject(
    getLogoKeys(logoId).sourceKey,
    Readable.from(bytes),
  );
  await db.transaction(async tx => {
    await updateLogoState(tx, workspaceId, ({ logo }) => ({
      logo,
      pendingLogoId: logoId,
      hasLogoFailed: false,
    }));
    await enqueueJob(tx, processLogoJob, { workspaceId, logoId });
  });
}

export async function removeLogo(
  { db }: Services,
  viewer: UserViewer,
  workspaceId: string,
): Promise<void> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  await db.transaction(tx =>
    updateLogoState(tx, workspaceId, () => ({
      logo: null,
      pendingLogoId: null,
      hasLogoFailed: false,
    })),
  );
}
