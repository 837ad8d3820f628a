import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiKey } from '../../../../domain/schemas/apiKeys';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Screen } from '../../../shared/ui/Screen';
import { createApiKey, fetchApiKeys, revokeApiKey } from '../api/apiKeysApi';
import { AdminQuery } from '../components/AdminQuery';
import { ApiKeyRow } from '../components/ApiKeyRow';
import { CreatableList } from '../components/CreatableList';
import { NewKeySheet } from '../components/NewKeySheet';
import { SecretSheet } from '../components/SecretSheet';
import { WorkspaceHeader } from '../components/WorkspaceHeader';

export function ApiKeysScreen({ route }: ScreenProps<'ApiKeys'>): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'keys' });
  const api = useApi();
  const { workspaceId } = route.params;
  const query = useQuery({
    queryKey: [...cacheKeys.apiKeys, workspaceId],
    queryFn: () => fetchApiKeys(api, workspaceId),
  });
  const [openSheet, setOpenSheet] = useState<'create' | 'revoke' | null>(null);
  const [selectedKey, setSelectedKey] = useState<ApiKey | null>(null);
  const [newToken, setNewToken] = useState<string | null>(null);

  const renderKey = (apiKey: ApiKey): ReactNode => (
    <ApiKeyRow
      key={apiKey.id}
      apiKey={apiKey}
      onRevoke={() => {
        setSelectedKey(apiKey);
        setOpenSheet('revoke');
      }}
    />
  );

  return (
    <Screen>
      <WorkspaceHeader title={t('title')} workspaceId={workspaceId} />
      <AdminQuery query={query}>
        {apiKeys => (
          <CreatableList
            kind="keys"
            rows={apiKeys.map(renderKey)}
            footnote={t('footnote')}
            onCreate={() => setOpenSheet('create')}
          />
        )}
      </AdminQuery>
      <NewKeySheet
        visible={openSheet === 'create'}
        workspaceId={workspaceId}
        onSubmit={async request => {
          const { token } = await createApiKey(api, request);
          setNewToken(token);
          query.refetch();
        }}
        onClose={() => setOpenSheet(null)}
      />
      {newToken !== null && (
        <SecretSheet
          title={t('secretTitle')}
          message={t('secretMessage')}
          secret={newToken}
          onClosed={() => setNewToken(null)}
        />
      )}
      {selectedKey && (
        <ConfirmSheet
          destructive
          visible={openSheet === 'revoke'}
          title={t('revokeTitle')}
          message={t('revokeMessage', { name: selectedKey.name })}
          confirmLabel={t('revoke')}
          onConfirm={() =>
            revokeApiKey(api, selectedKey.id).finally(() => query.refetch())
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
