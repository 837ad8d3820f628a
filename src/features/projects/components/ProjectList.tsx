import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Project } from '../../../../domain/schemas/projects';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useSync } from '../../../sync/syncContext';
import { useColumnCount } from '../hooks/useColumnCount';
import { CARD_PADDING, ProjectItem } from './ProjectItem';

interface Props {
  projects: Project[];
  header: ReactElement | null;
  onOpen: (project: Project) => void;
}

export function ProjectList({ projects, header, onOpen }: Props): ReactNode {
  const sync = useSync();
  const columnCount = useColumnCount();
  const isGrid = columnCount > 1;
  const refresh = useMutation({ mutationFn: () => sync.refreshOverview() });
  return (
    <VirtualList
      key={columnCount}
      data={projects}
      ListHeaderComponent={header}
      numColumns={columnCount}
      keyExtractor={project => project.id}
      renderItem={({ item }) => (
        <ProjectItem
          project={item}
          layout={isGrid ? 'card' : 'row'}
          onOpen={onOpen}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      contentContainerStyle={isGrid ? styles.grid : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: CARD_PADDING },
});
