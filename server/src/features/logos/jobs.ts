import { eq } from 'drizzle-orm';
import { compact, without } from 'es-toolkit';
import { z } from 'zod';
import type { Logo } from '../../../../domain/schemas/studios';
import { PreviewError } from '../../media/previewErrors';
import { unwrapReply } from '../../media/processReply';
import { runNodeEntry } from '../../media/runNodeEntry';
import type { PictureFile } from '../../media/sizes';
import type { Executor } from '../../platform/database';
import { defineJob, enqueueJob, enqueueJobs } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { processStoredFile } from '../attachments/renderStoredImage';
import { getLogoKeys } from '../workspaces/studios';
import { workspaces } from '../workspaces/tables';
import { announceToWorkspaces } from '../writing/announcements';

type LogoState = Pick<
  typeof workspaces.$inferSelect,
  'logo' | 'pendingLogoId' | 'hasLogoFailed'
>;

const deleteLogoJob = defineJob({
  name: 'delete_logo',
  pool: 'general',
  deletesFiles: true,
  payloadSchema: z.object({ logoId: z.string() }),
  run: ({ storage }, { logoId }) =>
    storage.deletePrefix(getLogoKeys(logoId).prefix),
});

const deleteLogoSourceJob = defineJob({
  name: 'delete_logo_source',
  pool: 'general',
  deletesFiles: true,
  payloadSchema: z.object({ logoId: z.string() }),
  run: ({ storage }, { logoId }) =>
    storage.deleteObject(getLogoKeys(logoId).sourceKey),
});

/** Saves the result of `computeState`, and deletes the files of the former logo and of `renderedId` unless it shows them. */
export async function updateLogoState(
  tx: Executor,
  workspaceId: string,
  computeState: (state: LogoState) => LogoState,
  renderedId?: string,
): Promise<void> {
  const isWorkspace = eq(workspaces.id, workspaceId);
  const { logo, pendingLogoId, hasLogoFailed } = workspaces;
  const [before] = await tx
    .select({ logo, pendingLogoId, hasLogoFailed })
    .from(workspaces)
    .where(isWorkspace)
    .for('no key update');
  const after = before && computeState(before);
  if (after) {
    await tx.update(workspaces).set(after).where(isWorkspace);
    await announceToWorkspaces(tx, [workspaceId]);
  }
  const unusedIds = compact(
    without([before?.logo?.id, renderedId], after?.logo?.id),
  );
  await enqueueJobs(
    tx,
    deleteLogoJob,
    unusedIds.map(logoId => ({ logoId })),
  );
}

function renderStoredLogo(
  { storage }: Services,
  id: string,
  signal: AbortSignal,
): Promise<Logo> {
  const { sourceKey, imageKey } = getLogoKeys(id);
  return processStoredFile(
    storage,
    { sourceKey, signal },
    async ({ context, inputPath, storeFile }) => {
      const { fileName, width, height } = unwrapReply<PictureFile>(
        await runNodeEntry(context, 'logo', inputPath),
      );
      await storeFile(fileName, imageKey);
      return { id, width, height };
    },
  );
}

/** Publishes the logo, or its failure, unless an admin has replaced or removed it meanwhile. */
export const processLogoJob = defineJob({
  name: 'process_logo',
  pool: 'preview',
  maxAttempts: 3,
  payloadSchema: z.object({ workspaceId: z.string(), logoId: z.string() }),
  run: async (services, { workspaceId, logoId }, { isLastAttempt, signal }) => {
    const logo = await renderStoredLogo(services, logoId, signal).catch(
      error => {
        if (error instanceof PreviewError || isLastAttempt) {
          return null;
        }
        throw error;
      },
    );
    const publishResult = (state: LogoState): LogoState =>
      state.pendingLogoId === logoId
        ? {
            logo: logo ?? state.logo,
            pendingLogoId: null,
            hasLogoFailed: logo === null,
          }
        : state;
    await services.db.transaction(async tx => {
      await updateLogoState(tx, workspaceId, publishResult, logoId);
      await enqueueJob(tx, deleteLogoSourceJob, { logoId });
    });
  },
});

export const logoJobs = [processLogoJob, deleteLogoJob, deleteLogoSourceJob];
