import { and, eq } from 'drizzle-orm';
import type {
  OfferAnswer,
  OfferResult,
} from '../../../../domain/schemas/versionOffers';
import { matchAnyId } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { writeProjectAs, type ProjectWrite } from '../writing/writeProject';
import { announceShareChange } from './announceShareChange';
import { listMailRecipients } from './mailRecipients';
import { listManagedProjectIds } from './managedShares';
import { trackShareChange } from './shareActivities';
import { shares, versionOffers } from './tables';
import { sendVersionMailJob } from './versionMail';
import {
  IS_NEWEST_VERSION,
  listOutdatedShares,
  matchOutdatedShares,
} from './versionOffers';
import { addNewestVersions } from './writeSharedAssets';
import { updateShareRow } from './writeShares';

/** Skips a version that is no longer its asset's newest. Returns the number of mails. */
async function addOfferedVersions(
  write: ProjectWrite,
  shareId: string,
  answer: OfferAnswer,
): Promise<number> {
  const { tx, projectId, now } = write;
  const rows = await tx
    .select({ assetId: assets.id, versionId: versions.id })
    .from(versions)
    .innerJoin(assets, IS_NEWEST_VERSION)
    .innerJoin(shares, matchOutdatedShares(now))
    .where(
      and(matchAnyId(versions.id, answer.versionIds), eq(shares.id, shareId)),
    );
  if (rows.length === 0) {
    return 0;
  }
  await addNewestVersions(
    write,
    shareId,
    rows.map(row => row.assetId),
  );
  const share = await updateShareRow(write, shareId, {});
  await announceShareChange(tx, projectId);

  const versionIds = rows.map(row => row.versionId);
  const recipients = answer.sendMail
    ? await listMailRecipients(tx, [share], now)
    : [];
  await enqueueJobs(
    tx,
    sendVersionMailJob,
    recipients.map(({ email }) => ({ shareId, email, versionIds })),
  );
  return recipients.length;
}

/** Idempotent: a share that already has the versions gets no second mail. */
export async function answerVersionOffer(
  services: Services,
  viewer: UserViewer,
  answer: OfferAnswer,
): Promise<OfferResult> {
  const { db, clock } = services;
  const outdatedRows = await listOutdatedShares(
    db,
    await listManagedProjectIds(db, viewer),
    answer.versionIds,
    clock.now(),
  );
  const chosenRows = outdatedRows.filter(({ share }) =>
    answer.shareIds.includes(share.id),
  );
  let mailCount = 0;
  for (const { share } of chosenRows) {
    mailCount += await writeProjectAs(
      services,
      viewer,
      {
        projectId: share.projectId,
        permission: 'manageShares',
        event: 'share.updated',
      },
      write =>
        trackShareChange(write, share.id, () =>
          addOfferedVersions(write, share.id, answer),
        ),
    );
  }
  await db
    .delete(versionOffers)
    .where(
      and(
        eq(versionOffers.userId, viewer.userId),
        matchAnyId(versionOffers.versionId, answer.versionIds),
      ),
    );
  return { shareCount: chosenRows.length, mailCount };
}
