import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import { formatEmail } from '../../../../domain/emailDomain';
import { splitExtension } from '../../../../domain/names';
import { MAX_INVITEES } from '../../../../domain/schemas/shares';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import { getShareState } from '../access/shareState';
import type { StoredRequest } from '../decisions/storedRequests';
import { announceShareChange } from '../shares/announceShareChange';
import { trackShareChange } from '../shares/shareActivities';
import { getShareRow } from '../shares/shareRows';
import type { ShareRow } from '../shares/tables';
import { applyAssetChanges, upsertEntries } from '../shares/writeSharedAssets';
import { insertShareRow, updateShareRow } from '../shares/writeShares';
import { announceToAddresses } from '../writing/announcements';
import type { AuthorizedWrite, ProjectWrite } from '../writing/writeProject';
import { approvalRequests } from './tables';

// These functions send no invitation: the request's own mail carries the link.

export async function updateRequestShare(
  write: ProjectWrite,
  share: ShareRow,
  values: Partial<ShareRow>,
): Promise<void> {
  const { invitees } = await updateShareRow(write, share.id, values);
  await announceShareChange(write.tx, write.projectId);
  await announceToAddresses(write.tx, union(share.invitees, invitees));
}

function buildShareTitle({ versions }: StoredRequest): string {
  const [first] = versions;
  return first && versions.length === 1
    ? splitExtension(first.name).stem
    : `${versions.length} files for approval`;
}

/** Puts the request's versions on `share`, and makes that its share. */
async function attachShare(
  { tx }: ProjectWrite,
  { id, versions }: StoredRequest,
  share: ShareRow,
  withheldVersionIds: string[],
): Promise<void> {
  const entries = versions
    .filter(
      ({ isTrashed, versionId }) =>
        !isTrashed && !withheldVersionIds.includes(versionId),
    )
    .map(({ assetId, versionId }, position) => ({
      assetId,
      versionId,
      position,
    }));
  await upsertEntries(tx, share.id, entries);
  await tx
    .update(approvalRequests)
    .set({ shareId: share.id })
    .where(eq(approvalRequests.id, id));
}

/** Whether the description was written in the share's own editor, and is no request's message. */
async function hasOwnDescription(
  { tx }: ProjectWrite,
  { id, description }: ShareRow,
): Promise<boolean> {
  const isSource = and(
    eq(approvalRequests.shareId, id),
    eq(approvalRequests.message, description),
  );
  return (
    description !== '' && (await tx.$count(approvalRequests, isSource)) === 0
  );
}

export interface ShareChoice {
  /** The share of an earlier request, to use if the request has none. */
  earlierShare?: ShareRow | null;
  /** Undefined leaves the share's setting. */
  watermark?: boolean;
  /** Versions of the request that stay off the share. */
  withheldVersionIds?: string[];
}

/** Admits `emails` to the request's invite-only share, which is created if need be. */
export async function inviteToShare(
  write: AuthorizedWrite,
  request: StoredRequest,
  emails: string[],
  { earlierShare, watermark, withheldVersionIds = [] }: ShareChoice,
): Promise<void> {
  const { access, now } = write;
  const [firstEmail] = emails;
  if (!firstEmail) {
    return;
  }
  if (!access.permissions.includes('manageShares')) {
    throw new HttpError(
      403,
      'forbidden',
      `${formatEmail(firstEmail)} isn't in this project, and only people who can share may ask outsiders.`,
    );
  }
  const existingShare = request.share ?? earlierShare;
  const shareId = existingShare?.id ?? randomUUID();
  await trackShareChange(write, shareId, async () => {
    const share =
      existingShare ??
      (await insertShareRow(write, {
        id: shareId,
        title: buildShareTitle(request),
        visibility: 'invite',
        createdBy: access.viewer.userId,
      }));
    if (getShareState(share, now) !== 'live') {
      throw new HttpError(
        409,
        'share_ended',
        "This request's link has expired or was turned off.",
      );
    }
    const keepsDescription =
      request.share !== null || (await hasOwnDescription(write, share));
    if (!request.share) {
      await attachShare(write, request, share, withheldVersionIds);
    }
    const invitees = union(share.invitees, emails);
    assertCountLimit(invitees.length, MAX_INVITEES, 'A share', 'invitees');
    await updateRequestShare(write, share, {
      invitees,
      watermark,
      description: keepsDescription ? undefined : request.message,
    });
  });
}

/** Takes `emails` and `versionIds` off the share, and revokes it if it loses its last invitee. */
export async function withdrawFromShare(
  write: AuthorizedWrite,
  shareId: string | null,
  emails: string[],
  versionIds: string[],
): Promise<void> {
  if (!shareId || emails.length + versionIds.length === 0) {
    return;
  }
  const share = await getShareRow(write.tx, shareId);
  const invitees = difference(share.invitees, emails);
  await trackShareChange(write, shareId, async () => {
    if (invitees.length === 0 && share.invitees.length > 0) {
      await updateRequestShare(write, share, {
        revokedAt: share.revokedAt ?? write.now,
      });
    } else {
      await applyAssetChanges(write, shareId, {
        withdrawnVersionIds: versionIds,
      });
      await updateRequestShare(write, share, { invitees });
    }
  });
}
