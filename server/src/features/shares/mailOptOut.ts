import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { composeMail, type MailBlock } from '../../platform/mailLayout';
import type { Services } from '../../platform/services';
import { readSignedValue, signValue } from '../../platform/signing';
import { loadProjectLetterhead } from '../workspaces/studios';
import { getShareRow } from './shareRows';
import { shareMailOptOuts } from './tables';

const TOKEN_PURPOSE = 'share-mail-opt-out';

export interface ShareAddress {
  shareId: string;
  email: string;
}

function matchOptOut({ shareId, email }: ShareAddress): SQL | undefined {
  return and(
    eq(shareMailOptOuts.shareId, shareId),
    eq(shareMailOptOuts.email, email),
  );
}

export async function isShareMailEnabled(
  executor: Executor,
  address: ShareAddress,
): Promise<boolean> {
  return (await executor.$count(shareMailOptOuts, matchOptOut(address))) === 0;
}

export async function setShareMailEnabled(
  executor: Executor,
  address: ShareAddress,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    await executor.delete(shareMailOptOuts).where(matchOptOut(address));
  } else {
    await executor
      .insert(shareMailOptOuts)
      .values(address)
      .onConflictDoNothing();
  }
}

function buildOptOutUrl(
  { settings }: Services,
  { shareId, email }: ShareAddress,
): string {
  const value = Buffer.from(JSON.stringify({ shareId, email })).toString(
    'base64url',
  );
  return `${settings.PUBLIC_URL}/stop-mail/${signValue(settings.SECRET, TOKEN_PURPOSE, value)}`;
}

export function readOptOutToken(
  { settings }: Services,
  token: string,
): ShareAddress {
  const value = readSignedValue(settings.SECRET, TOKEN_PURPOSE, token);
  if (!value) {
    throw new HttpError(
      404,
      'not_found',
      "This link isn't complete. Open it from the email again.",
    );
  }
  return JSON.parse(Buffer.from(value, 'base64url').toString());
}

/** Sends a mail about a share's activity, with the link and the RFC 8058 headers that stop such mail. */
export async function sendShareUpdateMail(
  services: Services,
  address: ShareAddress,
  subject: string,
  blocks: MailBlock[],
  executor: Executor = services.db,
): Promise<void> {
  const { projectId } = await getShareRow(executor, address.shareId);
  const url = buildOptOutUrl(services, address);
  await services.mailer.sendMail({
    ...composeMail(
      address.email,
      subject,
      [
        ...blocks,
        { type: 'link', label: 'Stop emails about this review', url },
      ],
      await loadProjectLetterhead(services, projectId, executor),
    ),
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}
