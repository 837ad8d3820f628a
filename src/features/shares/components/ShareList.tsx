import {
  useMutation,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { PagedList } from '../../../shared/ui/PagedList';
import { SkeletonList } from '../../../shared/ui/Skeleton';
import { Touchable } from '../../../shared/ui/Touchable';
import { SHARE_THUMBNAIL_SIZE } from './ShareSummary';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  renderSummary: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
}

/** A list of sent or received shares. */
export function ShareList<Item extends { token: string }>({
  query,
  emptyState,
  renderSummary,
  onOpen,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const columnCount = useIsTablet() ? 2 : 1;
  const refresh = useMutation({ mutationFn: () => query.refetch() });
  return (
    <PagedList
      key={columnCount}
      query={query}
      loadingState={
        <SkeletonList
          fullWidth
          columnCount={columnCount}
          thumbnailSize={SHARE_THUMBNAIL_SIZE}
        />
      }
      emptyState={emptyState}
      numColumns={columnCount}
      keyExtractor={item => item.token}
      renderItem={({ item }) => (
        <Touchable
          onPress={() => onOpen(item)}
          style={[styles.row, columnCount === 1 && styles.divided]}
        >
          <View style={styles.summary}>{renderSummary(item)}</View>
          <Icon name="chevron-right" size={20} color="inkSoft" />
        </Touchable>
      )}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    />
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  divided: { borderBottomWidth: 1, borderColor: colors.line },
  summary: { flex: 1 },
}));
