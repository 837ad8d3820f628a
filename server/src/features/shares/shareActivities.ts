import { and, eq, not } from 'drizzle-orm';
import { difference, pick, pickBy } from 'es-toolkit';
import type { Executor } from '../../platform/database';
import type { ShareAccessSettings } from '../activity/events';
import { recordActivity } from '../activity/recordActivity';
import type { AuthorizedWrite } from '../writing/writeProject';
import { shareAssets, shares, type ShareRow } from './tables';

interface ShareSnapshot {
  settings: ShareAccessSettings;
  invitees: string[];
  versionIds: string[];
  isRevoked: boolean;
  isPaused: boolean;
}

function getAccessSettings(share: ShareRow): ShareAccessSettings {
  return {
    ...pick(share, [
      'visibility',
      'allowComments',
      'allowApprove',
      'allowDownload',
      'watermark',
      'autoUpdate',
    ]),
    followsFolder: share.folderId !== null,
    allowUpload: share.uploadFolderId !== null,
    hasPasscode: Boolean(share.passcodeHash),
    expiresAt: share.expiresAt?.toISOString() ?? null,
  };
}

async function findSnapshot(
  tx: Executor,
  shareId: string,
): Promise<ShareSnapshot | null> {
  const [share] = await tx.select().from(shares).where(eq(shares.id, shareId));
  if (!share) {
    return null;
  }
  const entries = await tx
    .select({ versionId: shareAssets.versionId })
    .from(shareAssets)
    .where(and(eq(shareAssets.shareId, shareId), not(shareAssets.hidden)))
    .orderBy(shareAssets.position);
  return {
    settings: getAccessSettings(share),
    invitees: share.invitees,
    versionIds: entries.map(entry => entry.versionId),
    isRevoked: share.revokedAt !== null,
    isPaused: share.paused,
  };
}

/** Runs `applyChange`, which may create the share, and records what it changed for the share's visitors. */
export async function trackShareChange<Result>(
  write: AuthorizedWrite,
  shareId: string,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const { tx, access } = write;
  const before = await findSnapshot(tx, shareId);
  const result = await applyChange();
  const after = await findSnapshot(tx, shareId);
  if (!after) {
    throw new Error(`applyChange did not create share ${shareId}`);
  }
  const changes = {
    settings: pickBy(
      after.settings,
      (value, key) => value !== before?.settings[key],
    ),
    addedVersionIds: difference(after.versionIds, before?.versionIds ?? []),
    removedVersionIds: difference(before?.versionIds ?? [], after.versionIds),
    addedInvitees: difference(after.invitees, before?.invitees ?? []),
    removedInvitees: difference(before?.invitees ?? [], after.invitees),
  };
  if (Object.values(changes).some(part => Object.keys(part).length > 0)) {
    await recordActivity(write, access.viewer, {
      type: 'share',
      change: before ? 'changed' : 'created',
      shareId,
      ...changes,
    });
  }
  const isResumed = before?.isPaused && !after.isPaused;
  if (isResumed || (after.isRevoked && !before?.isRevoked)) {
    await recordActivity(write, access.viewer, {
      type: 'share_state',
      change: isResumed ? 'restored' : 'revoked',
      shareIds: [shareId],
    });
  }
  return result;
}
