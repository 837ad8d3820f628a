import type { ReactNode } from 'react';
import { EnsureAuthorContext } from '../../../shared/api/ensureAuthor';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useSync } from '../../../sync/syncContext';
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

  const ensureAuthor = async (): Promise<boolean> => {
    const author = session.store.getState().visit?.author;
    if (!author || author.authorName) {
      return author !== undefined;
    }
    const authorName = await nameDialog.open(null);
    if (authorName) {
      await session.setGuestName(authorName);
      // The caller queues its edit before the next render.
      sync.setAuthor({ ...author, authorName });
    }
    return authorName !== null;
  };

  return (
    <EnsureAuthorContext value={ensureAuthor}>
      {children}
      {nameDialog.element}
    </EnsureAuthorContext>
  );
}
