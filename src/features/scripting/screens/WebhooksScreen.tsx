import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Webhook } from '../../../../domain/schemas/webhooks';
import { useApi } from '../../../shared/api/viewerContext';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';
import { createWebhook } from '../api/webhooksApi';
import { AdminQuery } from '../components/AdminQuery';
import { CreatableList } from '../components/CreatableList';
import { SecretSheet } from '../components/SecretSheet';
import { WebhookSheet } from '../components/WebhookSheet';
import { WorkspaceHeader } from '../components/WorkspaceHeader';
import { useWebhooks } from '../hooks/useWebhooks';

export function WebhooksScreen({ route }: ScreenProps<'Webhooks'>): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'webhooks' });
  const api = useApi();
  const navigation = useNavigation();
  const { workspaceId } = route.params;
  const query = useWebhooks(workspaceId);
  const [isCreating, setIsCreating] = useState(false);
  const [newSecret, setNewSecret] = useState<string | null>(null);

  const renderWebhook = (webhook: Webhook): ReactNode => {
    const { id: webhookId, host, format, events, enabled, isFailing } = webhook;
    const status = (!enabled || isFailing) && (
      <Text size={13} weight="medium" color={enabled ? 'rejected' : 'inkSoft'}>
        {t(enabled ? 'failing' : 'off')}
      </Text>
    );
    return (
      <Row
        key={webhookId}
        chevron
        label={host}
        description={`${t(`formats.${format}`)} · ${t('eventCount', { count: events.length })}`}
        trailing={status}
        onPress={() =>
          navigation.navigate('Webhook', { workspaceId, webhookId })
        }
      />
    );
  };

  return (
    <Screen>
      <WorkspaceHeader title={t('title')} workspaceId={workspaceId} />
      <AdminQuery query={query}>
        {webhooks => (
          <CreatableList
            kind="webhooks"
            rows={webhooks.map(renderWebhook)}
            onCreate={() => setIsCreating(true)}
          />
        )}
      </AdminQuery>
      <WebhookSheet
        visible={isCreating}
        onSubmit={async settings => {
          const created = await createWebhook(api, {
            ...settings,
            workspaceId,
          });
          setNewSecret(created.secret);
          query.refetch();
        }}
        onClose={() => setIsCreating(false)}
      />
      {newSecret !== null && (
        <SecretSheet
          title={t('secretTitle')}
          message={t('secretMessage')}
          secret={newSecret}
          onClosed={() => setNewSecret(null)}
        />
      )}
    </Screen>
  );
}
