import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PurgeRequest } from '../../../../domain/schemas/storage';
import { toRequestError } from '../../../shared/api/requestError';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { LIST_COLUMN, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { useAbsorbSecondTap } from '../../../shared/ui/DoubleTapGuard';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { useProject } from '../../../sync/overviewHooks';
import { formatDeletionName, formatSubject } from '../bulkReport';
import { RestoreAllButton } from '../components/RestoreAllButton';
import { TrashList } from '../components/TrashList';
import { TrashPurgeSheet } from '../components/TrashPurgeSheet';
import { useTrash } from '../hooks/useTrash';
import { useTrashSelection } from '../hooks/useTrashSelection';

export function TrashScreen({ route }: ScreenProps<'Trash'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['folders', 'common']);
  const goBack = useGoBack();
  const { projectId } = route.params;
  const project = useProject(projectId);
  const query = useTrash(projectId);
  const selection = useTrashSelection(projectId);
  const { selectedIds, setSelectedIds, restoreDeletions } = selection;

  const isSelecting = selectedIds !== null;
  const isRefused = query.error && toRequestError(query.error).isRefusal;
  const deletions = isRefused ? [] : (query.data ?? []);
  const selected = deletions.filter(({ id }) => selectedIds?.includes(id));
  const canRestoreSome = deletions.some(deletion => deletion.canRestore);
  useHardwareBack(isSelecting, () => setSelectedIds(null));
  useAbsorbSecondTap(isSelecting);

  const purgeDialog = useDialog(TrashPurgeSheet);
  const [newestDeletion] = deletions;
  const canPurge =
    newestDeletion !== undefined &&
    Boolean(project?.permissions.includes('manageProject'));
  const confirmPurge = (title: string, request: PurgeRequest): void => {
    purgeDialog.open({
      projectId,
      title,
      request,
      onPurged: () => {
        setSelectedIds(null);
        return query.refetch();
      },
    });
  };
  const purgeSelection = (): void => {
    const subject = formatSubject(
      selected.map(deletion => ({ name: formatDeletionName(deletion) })),
    );
    confirmPurge(t('purge.title', { subject }), {
      deletionIds: selected.map(({ id }) => id),
    });
  };

  return (
    <Screen>
      {isSelecting ? (
        <Header
          title={t('trash.selectedCount', { count: selected.length })}
          leading={
            <Button
              variant="quiet"
              label={t('common:cancel')}
              onPress={() => setSelectedIds(null)}
            />
          }
        />
      ) : (
        <Header
          title={t('trash.title')}
          subtitle={project?.name}
          onBack={goBack}
          trailing={
            (canRestoreSome || canPurge) && (
              <Button
                variant="plain"
                label={t('trash.select')}
                onPress={() => setSelectedIds([])}
              />
            )
          }
        />
      )}
      <View style={styles.column}>
        {isRefused ? (
          <LoadFailure error={query.error} onRetry={query.refetch} />
        ) : (
          <TrashList query={query} selection={selection} canPurge={canPurge} />
        )}
      </View>
      {(canRestoreSome || canPurge) && (
        <View style={styles.footer}>
          <View style={styles.footerContent}>
            {canPurge && (
              <View style={styles.action}>
                {isSelecting ? (
                  <Button
                    variant="outlined"
                    label={t('purge.action')}
                    disabled={selected.length === 0}
                    onPress={purgeSelection}
                  />
                ) : (
                  <Button
                    variant="outlined"
                    label={t('purge.empty')}
                    onPress={() =>
                      confirmPurge(t('purge.emptyTitle'), {
                        throughDeletionId: newestDeletion.id,
                      })
                    }
                  />
                )}
              </View>
            )}
            {canRestoreSome && (
              <View style={styles.action}>
                {isSelecting ? (
                  <Button
                    label={t('trash.restore')}
                    disabled={selected.length === 0}
                    busy={selection.restoringIds.length > 0}
                    onPress={() => restoreDeletions(selected)}
                  />
                ) : (
                  <RestoreAllButton
                    projectId={projectId}
                    onRestore={restoreDeletions}
                  />
                )}
              </View>
            )}
          </View>
        </View>
      )}
      {purgeDialog.element}
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  column: { ...LIST_COLUMN, flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.backdrop,
  },
  footerContent: {
    ...LIST_COLUMN,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    gap: SPACE.sm,
  },
  action: { flexGrow: 1, flexShrink: 1 },
}));
