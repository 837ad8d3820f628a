import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import type { Account } from '../../../shared/api/sessionManager';
import { useApi } from '../../../shared/api/viewerContext';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { revokeSession } from '../../auth/api/authApi';
import { useUnsentCount } from '../../connection/useUnsentCount';
import { useAccountTransfers } from '../../transfers/hooks/useAccountTransfers';
import { endAllSessions } from '../api/accountApi';
import { useReadVisitItems } from '../hooks/useReadVisitItems';
import { useWipeAccount } from '../hooks/useWipeAccount';

interface Props {
  visible: boolean;
  account: Account;
  scope: 'here' | 'everywhere';
  onClose: () => void;
}

export function SignOutSheet({
  visible,
  account,
  scope,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const api = useApi();
  const wipeAccount = useWipeAccount();
  const { unfinishedUploadCount, countVisitUploads } = useAccountTransfers();
  const readVisitItems = useReadVisitItems();
  const visitWork = useQuery({
    queryKey: cacheKeys.visitItems,
    queryFn: async () => ({
      itemCount: (await readVisitItems()).length,
      uploadCount: await countVisitUploads(),
    }),
    enabled: visible,
  });
  const unsentCount = useUnsentCount() + (visitWork.data?.itemCount ?? 0);
  const uploadCount =
    unfinishedUploadCount + (visitWork.data?.uploadCount ?? 0);
  const warnings = [
    unsentCount > 0 && t('unsentChanges', { count: unsentCount }),
    uploadCount > 0 && t('unfinishedUploads', { count: uploadCount }),
  ].filter(Boolean);

  // Signing out here also works offline; everywhere needs the server's confirmation.
  const signOut = async (): Promise<void> => {
    if (scope === 'everywhere') {
      await endAllSessions(api);
      await wipeAccount();
    } else {
      await wipeAccount();
      revokeSession(account.serverUrl, account);
    }
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t(`${scope}Title`)}
      message={[...warnings, t(`${scope}Message`)].join('\n\n')}
      confirmLabel={t(warnings.length > 0 ? 'discard' : scope)}
      destructive={warnings.length > 0}
      confirmDisabled={visitWork.isFetching}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
