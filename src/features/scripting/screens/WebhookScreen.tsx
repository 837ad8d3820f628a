import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { AdminQuery } from '../components/AdminQuery';
import { WebhookDetails } from '../components/WebhookDetails';
import { WorkspaceHeader } from '../components/WorkspaceHeader';
import { useWebhooks } from '../hooks/useWebhooks';

export function WebhookScreen({ route }: ScreenProps<'Webhook'>): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'webhooks' });
  const { workspaceId, webhookId } = route.params;
  const query = useWebhooks(workspaceId);
  return (
    <Screen>
      <WorkspaceHeader title={t('detailsTitle')} workspaceId={workspaceId} />
      <AdminQuery query={query}>
        {webhooks => {
          const webhook = webhooks.find(({ id }) => id === webhookId);
          return webhook ? (
            <WebhookDetails webhook={webhook} />
          ) : (
            <EmptyState icon="webhook" title={t('goneTitle')} />
          );
        }}
      </AdminQuery>
    </Screen>
  );
}
