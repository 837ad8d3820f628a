import {
  buildShareLink,
  type ShareTarget,
} from '../../../../domain/shareRules';
import type { Services } from '../../platform/services';
import type { ShareRow } from './tables';

/**
 * The share's link for a mail to `email`. The address only fills in the sign-in page: the server
 * never reads it, so it neither admits anyone nor reveals who is invited.
 */
export function buildInviteeLink(
  { settings }: Pick<Services, 'settings'>,
  share: Pick<ShareRow, 'token' | 'visibility'>,
  email: string,
  target?: ShareTarget | null,
): string {
  return buildShareLink(
    settings.PUBLIC_URL,
    share.token,
    target,
    share.visibility === 'invite' ? email : undefined,
  );
}
