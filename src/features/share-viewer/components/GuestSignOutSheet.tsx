import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { useSync } from '../../../sync/syncContext';
import { useAccountDrafts } from '../../comments/drafts/useAccountDrafts';
import { useUnsentCount } from '../../connection/useUnsentCount';
import { useGuestMail, useLink } from '../linkContext';
import { useVisitUploads } from '../uploads/VisitUploadsProvider';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function GuestSignOutSheet({ visible, onClose }: Props): ReactNode {
  const { t } = useTranslation(['shareViewer', 'account']);
  const { session } = useLink();
  const sync = useSync();
  const { releaseFiles } = useAccountDrafts();
  const unsentCount = useUnsentCount();
  const { unsentUploadCount = 0 } = useVisitUploads();
  const hasEmail = useGuestMail() !== undefined;
  const hasUnsentWork = unsentCount + unsentUploadCount > 0;

  const signOut = async (): Promise<void> => {
    await releaseFiles();
    await sync.wipeStoredData();
    await session.signOut();
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t('account:signOut.hereTitle')}
      message={compact([
        unsentCount > 0 &&
          t('account:signOut.unsentChanges', { count: unsentCount }),
        unsentUploadCount > 0 &&
          t('account:signOut.unfinishedUploads', { count: unsentUploadCount }),
        t(hasEmail ? 'email.signOutMessage' : 'identity.signOutMessage'),
      ]).join('\n\n')}
      confirmLabel={t(`account:signOut.${hasUnsentWork ? 'discard' : 'here'}`)}
      destructive={hasUnsentWork}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
