import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../shared/api/sessionManager';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { DeleteAccountForm } from './DeleteAccountForm';
import { SignOutSheet } from './SignOutSheet';

export function SessionActions({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('account');
  const [signOutScope, setSignOutScope] = useState<
    'here' | 'everywhere' | null
  >(null);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="logout"
          label={t('signOut.here')}
          onPress={() => setSignOutScope('here')}
        />
        <Row
          icon="devices-outline"
          label={t('signOut.everywhere')}
          onPress={() => setSignOutScope('everywhere')}
        />
        <Row
          icon="delete-outline"
          color="rejected"
          label={t('deletion.title')}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      <SignOutSheet
        visible={signOutScope !== null}
        account={account}
        scope={signOutScope ?? 'here'}
        onClose={() => setSignOutScope(null)}
      />
      <Sheet
        visible={isDeleting}
        title={t('deletion.title')}
        onClose={() => setIsDeleting(false)}
      >
        <DeleteAccountForm user={account.user} />
      </Sheet>
    </>
  );
}
