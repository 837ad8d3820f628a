import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { DragHandle } from './DragHandle';
import { useSecondaryClick } from './useSecondaryClick';

const CARD_HEIGHT = 54;

interface Props<Item> {
  items: Item[];
  rowGap?: number;
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Each row needs a `DragHandle`, as `SortableCard` has. */
  renderItem: (item: Item) => ReactNode;
  /** Called only if a drag changed the order. */
  onReorder: (items: Item[]) => void;
}

/** A column of rows that are reordered by dragging their handles. */
export function SortableList<Item extends string | { id: string }>({
  items,
  rowGap,
  scrollRef,
  renderItem,
  onReorder,
}: Props<Item>): ReactNode {
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      rowGap={rowGap ?? 0}
      overDrag="vertical"
      dragActivationDelay={0}
      // Activation takes two frames even with no delay, and a quick drag moves far in that time.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      scrollableRef={scrollRef}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          onReorder(data);
        }
      }}
    />
  );
}

/** A bordered row of a `SortableList`, with its handle at the left. */
export function SortableCard({
  name,
  onOpenMenu,
  children,
}: {
  name: string;
  onOpenMenu?: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const secondaryClickProps = useSecondaryClick(() => onOpenMenu?.());
  return (
    <View {...(onOpenMenu && secondaryClickProps)} style={styles.card}>
      <DragHandle testID={`drag-${name}`} style={styles.handle} />
      {children}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
