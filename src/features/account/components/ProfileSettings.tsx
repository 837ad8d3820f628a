import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../../domain/schemas/account';
import type { User } from '../../../../domain/schemas/auth';
import { useApi } from '../../../shared/api/viewerContext';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { useShowToast } from '../../../shared/ui/Toast';
import { saveDisplayName } from '../../auth/api/authApi';
import { useStoreProfile } from '../hooks/useProfile';
import { ChangePasswordForm } from './ChangePasswordForm';

export function ProfileSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const api = useApi();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const storeProfile = useStoreProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <Row
          chevron
          icon="account-circle-outline"
          label={t('common:name')}
          value={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          chevron
          icon="key-outline"
          label={t('password.label')}
          value={user.hasPassword ? undefined : t('password.notSet')}
          onPress={() => setOpenSheet('password')}
        />
        <Row
          chevron
          icon="notifications-outline"
          label={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <PromptSheet
        visible={openSheet === 'name'}
        title={t('changeName')}
        label={t('auth:profile.name')}
        submitLabel={t('common:save')}
        initialText={user.displayName}
        schema={displayNameSchema}
        inputProps={{
          autoComplete: 'name',
          autoCapitalize: 'words',
          hint: t('auth:profile.message'),
        }}
        onSubmit={async displayName =>
          storeProfile(await saveDisplayName(api, displayName))
        }
        onClose={closeSheet}
      />
      <Sheet
        visible={openSheet === 'password'}
        title={t(user.hasPassword ? 'password.change' : 'password.set')}
        onClose={closeSheet}
      >
        <ChangePasswordForm
          user={user}
          onSaved={() => {
            closeSheet();
            showToast({ message: t('password.saved') });
          }}
        />
      </Sheet>
    </>
  );
}
