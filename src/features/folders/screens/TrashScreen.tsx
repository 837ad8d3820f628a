import { without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Deletion } from '../../../../domain/schemas/items';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { LIST_COLUMN, SPACE } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { Text } from '../../../shared/ui/Text';
import { useProject } from '../../../sync/overviewHooks';
import { formatSubject } from '../bulkReport';
import { TRASH_THUMBNAIL_SIZE, TrashRow } from '../components/TrashRow';
import { useRestoreItems } from '../hooks/useRestoreItems';
import { useTrash } from '../hooks/useTrash';

function TrashList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('folders');
  const goBack = useGoBack();
  const query = useTrash(projectId);
  const restoreItems = useRestoreItems(projectId);
  const [restoringIds, setRestoringIds] = useState<string[]>([]);

  const restoreDeletion = async (deletion: Deletion): Promise<void> => {
    setRestoringIds(ids => [...ids, deletion.id]);
    await restoreItems([deletion.id], formatSubject([deletion]));
    setRestoringIds(ids => without(ids, deletion.id));
  };

  return (
    <PagedList
      query={query}
      keyExtractor={deletion => deletion.id}
      loadingState={<SkeletonList thumbnailSize={TRASH_THUMBNAIL_SIZE} />}
      emptyState={
        <EmptyState
          icon="delete-outline"
          title={t('trash.emptyTitle')}
          message={t('trash.emptyMessage')}
          action={{ label: t('trash.backToProject'), onPress: goBack }}
        />
      }
      renderItem={({ item }) => (
        <TrashRow
          deletion={item}
          isRestoring={restoringIds.includes(item.id)}
          onRestore={restoreDeletion}
        />
      )}
      footer={
        <Text size={12} color="inkSoft" centered style={styles.notice}>
          {t('trash.notice')}
        </Text>
      }
    />
  );
}

export function TrashScreen({ route }: ScreenProps<'Trash'>): ReactNode {
  const { t } = useTranslation('folders');
  const goBack = useGoBack();
  const { projectId } = route.params;
  const project = useProject(projectId);
  return (
    <Screen>
      <Header
        title={t('trash.title')}
        subtitle={project?.name}
        onBack={goBack}
      />
      <View style={styles.column}>
        <TrashList projectId={projectId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...LIST_COLUMN, flex: 1 },
  notice: { padding: SPACE.md },
});
