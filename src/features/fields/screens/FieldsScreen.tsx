import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { moveItem } from '../../../shared/moveItem';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { MenuSheet, type MenuItem } from '../../../shared/ui/MenuSheet';
import { Screen } from '../../../shared/ui/Screen';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { deleteField, fetchFieldUsage } from '../api/fieldApi';
import { FieldEditorSheet } from '../components/FieldEditorSheet';
import { SortableFieldList } from '../components/SortableFieldList';
import { WarningSheet } from '../components/WarningSheet';
import { useOrderedFields } from '../hooks/useOrderedFields';

export function FieldsScreen({ route }: ScreenProps<'Fields'>): ReactNode {
  const { t } = useTranslation(['fields', 'common']);
  const { workspaceId } = route.params;
  const api = useApi();
  const sync = useSync();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const workspaces = useSyncState(state => state.overview?.workspaces);
  const loadError = useSyncState(state => state.overviewError);
  const [fields, saveOrder] = useOrderedFields(workspaceId);
  const editor = useDialog(FieldEditorSheet);
  const warning = useDialog(WarningSheet);
  const [menuFieldId, setMenuFieldId] = useState<string | null>(null);

  const workspace = workspaces?.find(({ id }) => id === workspaceId);
  const isAdmin = workspace?.role === 'admin';
  const menuField = fields.find(field => field.id === menuFieldId);
  const openEditor = (field?: FieldDefinition): void => {
    editor.open({ workspaceId, field });
  };

  const { mutate: confirmDeletion } = useMutation({
    mutationFn: (field: FieldDefinition) => fetchFieldUsage(api, field.id),
    onSuccess: ({ assetCount }, { id, name }) => {
      warning.open({
        title: t('settings.deleteTitle', { name }),
        message: t('settings.deleteMessage', { count: assetCount }),
        confirmLabel: t('settings.deleteField'),
        onConfirm: () =>
          deleteField(api, id).then(() => sync.refreshOverview()),
      });
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  const listMenuItems = (field: FieldDefinition): (MenuItem | false)[] => {
    const index = fields.indexOf(field);
    const moveTo = (targetIndex: number): void =>
      saveOrder(moveItem(fields, field, targetIndex));
    return [
      {
        label: t('common:edit'),
        icon: 'edit-outline',
        onSelect: () => openEditor(field),
      },
      index > 0 && {
        label: t('settings.moveUp'),
        icon: 'arrow-upward',
        onSelect: () => moveTo(index - 1),
      },
      index < fields.length - 1 && {
        label: t('settings.moveDown'),
        icon: 'arrow-downward',
        onSelect: () => moveTo(index + 1),
      },
      {
        label: t('common:delete'),
        icon: 'delete-outline',
        color: 'rejected',
        onSelect: () => confirmDeletion(field),
      },
    ];
  };

  const renderBody = (): ReactNode => {
    if (!workspaces) {
      return loadError ? (
        <LoadFailure error={loadError} onRetry={() => sync.refreshOverview()} />
      ) : (
        <SettingsSkeleton />
      );
    }
    if (!isAdmin) {
      return (
        <EmptyState
          icon="lock-outline"
          title={t('settings.adminsOnlyTitle')}
          message={t('settings.adminsOnlyMessage')}
        />
      );
    }
    if (fields.length === 0) {
      return (
        <EmptyState
          icon="tune"
          title={t('settings.emptyTitle')}
          message={t('settings.emptyMessage')}
          action={{
            label: t('settings.newField'),
            icon: 'add',
            onPress: openEditor,
          }}
        />
      );
    }
    return (
      <SortableFieldList
        fields={fields}
        onReorder={saveOrder}
        onEdit={openEditor}
        onOpenMenu={field => setMenuFieldId(field.id)}
      />
    );
  };

  return (
    <Screen>
      <Header
        title={t('settings.title')}
        subtitle={workspace?.name}
        onBack={goBack}
        trailing={
          isAdmin &&
          fields.length > 0 && (
            <IconButton
              icon="add"
              color="tint"
              label={t('settings.newField')}
              onPress={() => openEditor()}
            />
          )
        }
      />
      {renderBody()}
      <MenuSheet
        visible={menuField !== undefined}
        title={menuField?.name ?? ''}
        items={menuField ? listMenuItems(menuField) : []}
        onClose={() => setMenuFieldId(null)}
      />
      {editor.element}
      {warning.element}
    </Screen>
  );
}
