import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { formatVersionTitle } from '../../../../domain/versionNames';
import { matchAnyId, type Executor } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import type { MailBlock } from '../../platform/mailLayout';
import {
  matchCoveredVersion,
  selectSharedTitle,
} from '../access/shareCoverage';
import { assets, versions } from '../assets/tables';
import { getStudio } from '../workspaces/studios';
import { buildInviteeLink } from './inviteeLinks';
import { sendShareUpdateMail } from './mailOptOut';
import { findMailRecipient } from './mailRecipients';
import { listGalleryAssets } from './sharedAssets';
import { shares, type ShareRow } from './tables';

const MAX_LISTED_VERSIONS = 10;

interface MailedVersion {
  assetId: string;
  name: string;
  number: number;
}

async function listShownVersions(
  executor: Executor,
  share: ShareRow,
  versionIds: string[],
): Promise<MailedVersion[]> {
  const galleryAssets = await listGalleryAssets(executor, share);
  return executor
    .select({
      assetId: assets.id,
      name: selectSharedTitle(share.id, versions.id),
      number: versions.number,
    })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      and(
        matchAnyId(versions.id, versionIds),
        matchCoveredVersion(share.id, versions.id),
        matchAnyId(
          assets.id,
          galleryAssets.map(({ id }) => id),
        ),
        isNull(versions.deletedAt),
      ),
    )
    .orderBy(assets.name);
}

export function describeVersions(
  rows: Pick<MailedVersion, 'name' | 'number'>[],
): MailBlock {
  const lines = rows
    .slice(0, MAX_LISTED_VERSIONS)
    .map(row => formatVersionTitle(row.name, row.number));
  if (rows.length > MAX_LISTED_VERSIONS) {
    lines.push(`and ${rows.length - MAX_LISTED_VERSIONS} more`);
  }
  return { type: 'quote', text: lines.join('\n') };
}

/** It names only what the share still covers, and nothing to someone who has yet to enter its passcode. */
export const sendVersionMailJob = defineJob({
  name: 'send_version_mail',
  pool: 'mail',
  payloadSchema: z.object({
    shareId: z.string(),
    email: z.string(),
    versionIds: z.array(z.string()),
  }),
  run: async (services, { shareId, email, versionIds }) => {
    const { db, clock } = services;
    const [share] = await db
      .select()
      .from(shares)
      .where(eq(shares.id, shareId));
    const recipient =
      share && (await findMailRecipient(db, share, email, clock.now()));
    if (!recipient) {
      return;
    }
    const rows = await listShownVersions(db, share, versionIds);
    if (rows.length === 0) {
      return;
    }
    const isGated = share.passcodeHash !== null && !recipient.isAdmitted;
    const addition = rows.length === 1 ? 'a new version' : 'new versions';
    const target = !isGated && rows.length === 1 ? rows[0] : null;
    const studio = await getStudio(db, share.projectId);
    await sendShareUpdateMail(
      services,
      recipient,
      `${studio.name} added ${addition} to ${isGated ? 'your review' : share.title}`,
      [
        ...(isGated ? [] : [describeVersions(rows)]),
        {
          type: 'paragraph',
          text: "It's the same link as before, and earlier comments are still there.",
        },
        {
          type: 'button',
          label: 'Open the review',
          url: buildInviteeLink(services, share, email, target),
        },
      ],
    );
  },
});
