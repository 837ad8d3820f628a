import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { AuthPage } from '../../auth/components/AuthPage';
import { useLink } from '../linkContext';

interface Props {
  logo?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function NoticePage({ children, ...pageProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { onClose } = useLink();
  return (
    <AuthPage {...pageProps}>
      {children}
      {onClose && (
        <Button variant="outlined" label={t('close')} onPress={onClose} />
      )}
    </AuthPage>
  );
}
