import type { ReactNode } from 'react';
import { EnsureAuthorContext } from '../../../shared/api/ensureAuthor';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSync } from '../../../sync/syncContext';
import { useEmailProof } from '../hooks/useEmailProof';
import { useLink } from '../linkContext';
import { GuestNameSheet } from './GuestNameSheet';

/** Asks a guest for a name at their first comment or decision. */
export function GuestNameProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { session } = useLink();
  const sync = useSync();
  const nameDialog = useDialog(GuestNameSheet);
  const emailProof = useEmailProof();

  async function ensureAuthor(): Promise<boolean> {
    const { visit } = session.store.getState();
    if (!visit) {
      return false;
    }
    if (visit.author.authorName) {
      // The caller queues its edit before the next render.
      sync.setAuthor(visit.author);
      return true;
    }
    const answer = await nameDialog.open({
      currentName: null,
      suggestedName: visit.suggestedName,
      canUseEmail: visit.author.authorIsGuest && !visit.guestMail,
    });
    if (answer === 'useEmail') {
      await emailProof.proveEmail();
    } else if (answer) {
      await session.setGuestName(answer.name);
    }
    return answer !== null && ensureAuthor();
  }

  return (
    <EnsureAuthorContext value={ensureAuthor}>
      {children}
      {nameDialog.element}
      {emailProof.sheets}
    </EnsureAuthorContext>
  );
}
