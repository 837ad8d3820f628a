import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isEqual, pickBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  UpdateWebhookRequest,
  Webhook,
} from '../../../../domain/schemas/webhooks';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { usePendingChanges } from '../../../shared/hooks/usePendingChanges';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Button } from '../../../shared/ui/Button';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { useShowToast } from '../../../shared/ui/Toast';
import { ToggleRow } from '../../../shared/ui/Toggle';
import {
  deleteWebhook,
  sendTestDelivery,
  updateWebhook,
} from '../api/webhooksApi';
import { formatEventType } from '../eventLabels';
import { DeliveryLog } from './DeliveryLog';
import { WebhookSheet } from './WebhookSheet';

export function WebhookDetails({ webhook }: { webhook: Webhook }): ReactNode {
  const { t } = useTranslation('scripting', { keyPrefix: 'webhooks' });
  const api = useApi();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  // An edit sends only what differs from this, so that it keeps another admin's changes.
  const [editBase, setEditBase] = useState(webhook);

  const refreshWebhooks = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: cacheKeys.webhooks });
  const saveChange = async (change: UpdateWebhookRequest): Promise<void> => {
    await updateWebhook(api, webhook.id, change);
    await refreshWebhooks();
  };
  const { pendingChanges, submitChange } = usePendingChanges(
    saveChange,
    showToast,
  );
  const testDelivery = useMutation({
    mutationFn: () => sendTestDelivery(api, webhook.id),
    onSuccess: ({ error }) =>
      showToast({ message: error ?? t('testDelivered') }),
    onError: error => showToast({ message: getErrorMessage(error) }),
    onSettled: refreshWebhooks,
  });

  return (
    <>
      <ScrollBody>
        <RowGroup footnote={t('enabledFootnote')}>
          <Row
            chevron
            label={webhook.host}
            description={webhook.events.map(formatEventType).join(', ')}
            onPress={() => {
              setEditBase(webhook);
              setOpenSheet('edit');
            }}
          />
          <ToggleRow
            label={t('enabled')}
            checked={pendingChanges.at(-1)?.enabled ?? webhook.enabled}
            onChange={enabled => submitChange({ enabled })}
          />
        </RowGroup>
        <Button
          variant="tonal"
          label={t('test')}
          busy={testDelivery.isPending}
          onPress={() => testDelivery.mutate()}
        />
        <DeliveryLog webhookId={webhook.id} />
        <RowGroup>
          <Row
            icon="delete-outline"
            color="rejected"
            label={t('delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </RowGroup>
      </ScrollBody>
      <WebhookSheet
        key={JSON.stringify(editBase)}
        visible={openSheet === 'edit'}
        webhook={editBase}
        onSubmit={settings =>
          saveChange(
            pickBy(settings, (value, name) => !isEqual(value, editBase[name])),
          )
        }
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('deleteTitle')}
        message={t('deleteMessage', { host: webhook.host })}
        confirmLabel={t('delete')}
        onConfirm={async () => {
          await deleteWebhook(api, webhook.id);
          goBack();
          refreshWebhooks();
        }}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
