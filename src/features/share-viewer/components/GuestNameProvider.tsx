import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../../domain/schemas/account';
import { EnsureAuthorContext } from '../../../shared/api/ensureAuthor';
import { useDialog, type DialogProps } from '../../../shared/hooks/useDialog';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { useSync } from '../../../sync/syncContext';
import { useLink } from '../linkContext';

function NameSheet({
  visible,
  onAnswer,
}: DialogProps<null, string>): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'name' });
  return (
    <PromptSheet
      visible={visible}
      title={t('title')}
      label={t('label')}
      submitLabel={t('submit')}
      schema={displayNameSchema}
      inputProps={{
        hint: t('hint'),
        autoComplete: 'name',
        autoCapitalize: 'words',
      }}
      onSubmit={onAnswer}
      onClose={() => onAnswer(null)}
    />
  );
}

/** Asks a guest for a name at their first comment or decision. */
export function GuestNameProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { session } = useLink();
  const sync = useSync();
  const nameDialog = useDialog(NameSheet);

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
