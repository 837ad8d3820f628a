import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiKey } from '../../../../domain/schemas/apiKeys';
import { formatAge } from '../../../shared/format';
import { Button } from '../../../shared/ui/Button';
import { Row } from '../../../shared/ui/Row';

interface Props {
  apiKey: ApiKey;
  onRevoke: () => void;
}

export function ApiKeyRow({ apiKey, onRevoke }: Props): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'keys' });
  const { name, projectName, readOnly, ownerName, lastUsedAt } = apiKey;
  const lines = [
    `${projectName ?? t('allProjects')} · ${t(readOnly ? 'readOnly' : 'readWrite')}`,
    `${ownerName} · ${t('suffix', { suffix: apiKey.tokenSuffix })}`,
    lastUsedAt
      ? t('lastUsed', { age: formatAge(lastUsedAt, 'long') })
      : t('neverUsed'),
  ];
  return (
    <Row
      label={name}
      description={lines.join('\n')}
      trailing={
        <Button
          compact
          variant="outlined"
          label={t('revoke')}
          aria-label={t('revokeLabel', { name })}
          onPress={onRevoke}
        />
      }
    />
  );
}
