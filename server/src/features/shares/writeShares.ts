import { randomBytes, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { difference, pick, union } from 'es-toolkit';
import {
  DEFAULT_SHARE_SETTINGS,
  MAX_INVITEES,
  NO_INVITEES_MESSAGE,
  shareSettingsSchema,
  type CreateShareRequest,
  type Share,
  type UpdateShareRequest,
} from '../../../../domain/schemas/shares';
import { getOnlyRow } from '../../platform/database';
import {
  assertCountLimit,
  createDuplicateIdError,
  createInvalidInputError,
  HttpError,
} from '../../platform/http/errors';
import { enqueueJobs } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import { hashSecret } from '../../platform/secretHash';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { announceToAddresses } from '../writing/announcements';
import {
  writeProjectAs,
  type AuthorizedWrite,
  type ProjectWrite,
} from '../writing/writeProject';
import { announceShareChange } from './announceShareChange';
import { sendShareMailJob } from './jobs';
import { buildShareRecord } from './records';
import { trackShareChange } from './shareActivities';
import { getShareRow } from './shareRows';
import { shares, type ShareRow } from './tables';
import {
  announceFollowedFolders,
  applyContentChanges,
  assertFoldersExist,
} from './writeShareContent';

const TOKEN_BYTES = 16;

/** The settings that are stored as they are sent. */
const PLAIN_SETTING_NAMES = shareSettingsSchema
  .keyof()
  .exclude(['assetIds', 'invitees', 'expiresAt']).options;

const INVITE_REQUESTS_PER_USER: RateLimit = {
  name: 'share-invite-user',
  maxAttempts: 60,
  windowSeconds: 3600,
};

/** Null clears the expiry, and undefined leaves it. */
function parseExpiry(
  expiresAt: string | null | undefined,
): Date | null | undefined {
  return typeof expiresAt === 'string' ? new Date(expiresAt) : expiresAt;
}

async function writeShare(
  services: Services,
  viewer: UserViewer,
  { id, projectId }: Pick<ShareRow, 'id' | 'projectId'>,
  changeShare: (write: AuthorizedWrite) => Promise<ShareRow>,
): Promise<Share> {
  const row = await writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'manageShares', event: 'share.updated' },
    async write => {
      const share = await trackShareChange(write, id, () => changeShare(write));
      if (share.visibility === 'invite' && share.invitees.length === 0) {
        throw createInvalidInputError(NO_INVITEES_MESSAGE);
      }
      await announceShareChange(write.tx, projectId);
      await announceToAddresses(write.tx, share.invitees);
      if (share.folderId) {
        await announceFollowedFolders(write);
      }
      return share;
    },
  );
  return buildShareRecord(services, row);
}

export async function insertShareRow(
  { tx, projectId, revision, now }: ProjectWrite,
  values: Pick<ShareRow, 'title' | 'createdBy'> & Partial<ShareRow>,
): Promise<ShareRow> {
  const [share] = await tx
    .insert(shares)
    .values({
      ...DEFAULT_SHARE_SETTINGS,
      ...values,
      expiresAt: values.expiresAt,
      // Hex, because messaging apps cut a trailing "-" or "_" from a link.
      token: randomBytes(TOKEN_BYTES).toString('hex'),
      projectId,
      revision,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!share) {
    throw createDuplicateIdError('share');
  }
  return share;
}

export async function updateShareRow(
  { tx, revision }: ProjectWrite,
  shareId: string,
  values: Partial<ShareRow>,
): Promise<ShareRow> {
  return getOnlyRow(
    await tx
      .update(shares)
      .set({ ...values, revision })
      .where(eq(shares.id, shareId))
      .returning(),
  );
}

function enqueueInvitations(
  { tx }: ProjectWrite,
  { userId: inviterId }: UserViewer,
  shareId: string,
  emails: string[],
): Promise<void> {
  return enqueueJobs(
    tx,
    sendShareMailJob,
    emails.map(email => ({ shareId, email, inviterId })),
  );
}

async function insertShare(
  services: Services,
  viewer: UserViewer,
  { assetIds, passcode, expiresAt, ...settings }: CreateShareRequest,
): Promise<Share> {
  if (settings.invitees?.length) {
    await consumeAttempt(services.db, INVITE_REQUESTS_PER_USER, viewer.userId);
  }
  const passcodeHash = passcode && (await hashSecret(passcode));
  const { id = randomUUID(), projectId } = settings;
  return writeShare(services, viewer, { id, projectId }, async write => {
    await assertFoldersExist(write, settings);
    const share = await insertShareRow(write, {
      ...settings,
      id,
      passcodeHash,
      expiresAt: parseExpiry(expiresAt),
      createdBy: viewer.userId,
    });
    await applyContentChanges(write, share, null, { assetIds });
    await enqueueInvitations(write, viewer, share.id, share.invitees);
    return share;
  });
}

function applyInviteeChanges(
  currentInvitees: string[],
  {
    invitees = currentInvitees,
    addedInvitees = [],
    removedInvitees = [],
  }: UpdateShareRequest,
): string[] {
  const result = union(difference(invitees, removedInvitees), addedInvitees);
  assertCountLimit(result.length, MAX_INVITEES, 'A share', 'invitees');
  return result;
}

export async function updateShare(
  services: Services,
  viewer: UserViewer,
  shareId: string,
  request: UpdateShareRequest,
): Promise<Share> {
  const { passcode, expiresAt } = request;
  const target = await getShareRow(services.db, shareId);
  if (request.invitees?.length || request.addedInvitees?.length) {
    await consumeAttempt(services.db, INVITE_REQUESTS_PER_USER, viewer.userId);
  }
  const passcodeHash = passcode && (await hashSecret(passcode));
  return writeShare(services, viewer, target, async write => {
    const previous = await getShareRow(write.tx, shareId);
    if (previous.revokedAt) {
      throw new HttpError(
        409,
        'share_revoked',
        "A revoked share can't be changed.",
      );
    }
    await assertFoldersExist(write, request, previous);
    const invitees = applyInviteeChanges(previous.invitees, request);
    const addedEmails = difference(invitees, previous.invitees);
    if (addedEmails.length > 0 && (request.paused ?? previous.paused)) {
      // A paused share sends no mail.
      throw new HttpError(
        409,
        'share_paused',
        'This link is paused. Resume it before you invite anyone.',
      );
    }
    await enqueueInvitations(write, viewer, shareId, addedEmails);
    await announceToAddresses(
      write.tx,
      difference(previous.invitees, invitees),
    );
    const share = await updateShareRow(write, shareId, {
      ...pick(request, PLAIN_SETTING_NAMES),
      invitees,
      passcodeHash,
      expiresAt: parseExpiry(expiresAt),
      paused: request.paused,
      gateVersion: previous.gateVersion + (passcodeHash ? 1 : 0),
    });
    const waitingCount = await applyContentChanges(
      write,
      share,
      previous.folderId,
      request,
    );
    return updateShareRow(write, shareId, { waitingCount });
  });
}

/** A retry applies its own settings, since the user may have changed them after the first attempt. */
export async function createShare(
  services: Services,
  viewer: UserViewer,
  request: CreateShareRequest,
): Promise<Share> {
  const { id, projectId, ...settings } = request;
  const isRetry =
    id !== undefined &&
    (await services.db.$count(
      shares,
      and(
        eq(shares.id, id),
        eq(shares.projectId, projectId),
        eq(shares.createdBy, viewer.userId),
      ),
    )) > 0;
  return isRetry
    ? updateShare(services, viewer, id, settings)
    : insertShare(services, viewer, request);
}

export async function revokeShare(
  services: Services,
  viewer: UserViewer,
  shareId: string,
): Promise<Share> {
  const target = await getShareRow(services.db, shareId);
  return writeShare(services, viewer, target, write =>
    updateShareRow(write, shareId, {
      revokedAt: target.revokedAt ?? write.now,
      revokedWith: null,
    }),
  );
}
