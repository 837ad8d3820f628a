import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovalRequest } from '../../../../../domain/schemas/approvals';
import { i18n } from '../../../../i18n';
import { useApi } from '../../../../shared/api/viewerContext';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { Row, type RowProps } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { usePermissions } from '../../../../sync/overviewHooks';
import { useRecordExport } from '../../../transfers/hooks/useRecordExport';
import { runRequestAction } from '../../api/approvalsApi';
import { useStoreRequest } from '../../hooks/useApprovalQueries';

export function RequestActions({
  request: { id, projectId, state, shareId, nextRequestId },
}: {
  request: ApprovalRequest;
}): ReactNode {
  const { t } = useTranslation('approvals', { keyPrefix: 'details' });
  const api = useApi();
  const navigation = useNavigation();
  const permissions = usePermissions(projectId);
  const storeRequest = useStoreRequest();
  const exportRecord = useRecordExport(id);
  const [isConfirming, setIsConfirming] = useState(false);

  const rows = compact<RowProps | false>([
    {
      icon: 'download',
      label: i18n.t('record.save', { ns: 'transfers' }),
      onPress: exportRecord,
    },
    nextRequestId !== null && {
      chevron: true,
      icon: 'layers-outline',
      label: t('openNext'),
      onPress: () =>
        navigation.dispatch(
          StackActions.push('ApprovalRequest', { requestId: nextRequestId }),
        ),
    },
    shareId !== null &&
      permissions.includes('manageShares') && {
        chevron: true,
        icon: 'link',
        label: t('openShare'),
        onPress: () => navigation.navigate('ShareDetails', { shareId }),
      },
    state !== 'cancelled' &&
      permissions.includes('editFields') && {
        icon: 'close',
        color: 'rejected',
        label: t('cancel'),
        onPress: () => setIsConfirming(true),
      },
  ]);
  return (
    <>
      <RowGroup>
        {rows.map(row => (
          <Row key={row.label} {...row} />
        ))}
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('cancelTitle')}
        message={t(shareId ? 'cancelShareMessage' : 'cancelMessage')}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        onConfirm={() => runRequestAction(api, id, 'cancel').then(storeRequest)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
