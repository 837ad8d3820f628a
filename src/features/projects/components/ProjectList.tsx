import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Project } from '../../../../domain/schemas/projects';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useSync } from '../../../sync/syncContext';
import { CARD_PADDING, ProjectItem } from './ProjectItem';

const MIN_CARD_WIDTH = 256;

interface Props {
  projects: Project[];
  onOpen: (project: Project) => void;
}

export function ProjectList({ projects, onOpen }: Props): ReactNode {
  const sync = useSync();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const columnCount = isTablet ? Math.floor(width / MIN_CARD_WIDTH) : 1;
  const refresh = useMutation({ mutationFn: () => sync.refreshOverview() });
  return (
    <FlashList
      key={columnCount}
      data={projects}
      numColumns={columnCount}
      keyExtractor={project => project.id}
      renderItem={({ item }) => (
        <ProjectItem
          project={item}
          layout={isTablet ? 'card' : 'row'}
          onOpen={onOpen}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      contentContainerStyle={isTablet ? styles.grid : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: CARD_PADDING },
});
