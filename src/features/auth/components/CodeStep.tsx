import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../../../domain/emailDomain';
import { Button } from '../../../shared/ui/Button';
import { AuthPage } from './AuthPage';
import { CodeForm } from './CodeForm';

interface Props {
  email: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, onBack, ...formProps }: Props): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <AuthPage
      title={t('code.title')}
      message={t('code.message', { email: formatEmail(email) })}
    >
      <CodeForm {...formProps} help={t('code.help')} />
      <Button variant="quiet" label={t('backToSignIn')} onPress={onBack} />
    </AuthPage>
  );
}
