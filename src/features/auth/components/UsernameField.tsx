import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/ui/Icon';
import { TextField } from '../../../shared/ui/TextField';

/** Tells password managers which account a new password belongs to. */
export function UsernameField({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      readOnly
      label={t('email')}
      autoComplete="username"
      value={email}
      leading={<Icon name="lock-outline" size={16} color="inkSoft" />}
    />
  );
}
