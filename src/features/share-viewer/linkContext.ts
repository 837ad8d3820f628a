import { z } from 'zod';
import { useStore } from 'zustand';
import { emailSchema, idSchema } from '../../../domain/schemas/common';
import type { Visit } from '../../../domain/schemas/visits';
import type { ShareTarget } from '../../../domain/shareRules';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { VisitSession } from './visitSession';

/** What the host of a share supplies: the app's navigator, or the share page. */
export interface LinkHost {
  serverUrl: string;
  token: string;
  /** The address that the link was mailed to. Anyone can edit a link, so it proves nothing. */
  inviteeEmail?: string;
  /** Null shows the gallery. */
  target: ShareTarget | null;
  onTargetChange: (target: ShareTarget | null) => void;
  /** The subfolder that the gallery shows. Null is the top. */
  folderId: string | null;
  onFolderChange: (folderId: string | null) => void;
  /** False while another screen of the app covers the share. */
  isActive?: boolean;
  /** Opens the Account tab, where a signed-in visitor changes their name or signs out. */
  onOpenAccount: () => void;
  /** Returns to the app. The share page has nowhere to return to. */
  onClose?: () => void;
}

export const [LinkContext, useLink] = createRequiredContext<
  LinkHost & { session: VisitSession }
>('LinkContext');

export function useGuestMail(): Visit['guestMail'] {
  return useStore(useLink().session.store, state => state.visit?.guestMail);
}

const targetSchema = z.object({
  assetId: idSchema,
  commentId: idSchema.optional().catch(undefined),
});

export function parseShareTarget(linkParams: object): ShareTarget | null {
  return targetSchema.safeParse(linkParams).data ?? null;
}

export function parseInviteeEmail(linkParam: unknown): string | undefined {
  return emailSchema.safeParse(linkParam).data;
}
