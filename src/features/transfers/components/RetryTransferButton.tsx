import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';

interface Props {
  name: string;
  onPress: () => void;
}

export function RetryTransferButton({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  return (
    <Button
      compact
      variant="outlined"
      icon="refresh"
      label={t('common:retry')}
      aria-label={t('uploads.retryFile', { name })}
      onPress={onPress}
    />
  );
}
