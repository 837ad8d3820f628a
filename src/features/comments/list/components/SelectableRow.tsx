import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { useMenuAnchor } from '../../../../shared/ui/menuAnchor';
import { useSecondaryClick } from '../../../../shared/ui/useSecondaryClick';
import { useSessionState } from '../../session/sessionContext';
import type { ThreadEntry } from '../../session/threads';
import { useCommentSelection } from '../../session/useCommentSelection';

interface Props extends ThreadEntry {
  style: StyleProp<ViewStyle>;
  onOpenMenu: () => void;
  children: ReactNode;
}

/** The frame of a row in the comment list. A tap selects its comment. */
export function SelectableRow({
  comment,
  thread,
  style,
  onOpenMenu,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { selectComment } = useCommentSelection();
  const menuAnchor = useMenuAnchor();
  const secondaryClickProps = useSecondaryClick(onOpenMenu);
  const isSelected = useSessionState(
    state => state.selectedCommentId === comment.id,
  );
  const isExpanded = useSessionState(state =>
    state.expandedThreadIds.includes(thread.root.id),
  );
  const lastShown = (isExpanded && thread.replies.at(-1)) || thread.root;
  return (
    // The row holds other controls, so screen readers select it through its time, pin or drawing.
    <Pressable
      {...secondaryClickProps}
      role="article"
      aria-current={isSelected}
      accessible={false}
      tabIndex={-1}
      onPress={() => selectComment(comment.id)}
      onLongPress={({ nativeEvent }) => {
        menuAnchor.setPoint({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        onOpenMenu();
      }}
      style={({ pressed }) => [
        styles.row,
        style,
        lastShown.id === comment.id && styles.lastOfThread,
        (isSelected || pressed) && styles.selected,
      ]}
    >
      {isSelected && <View style={styles.selectionBar} />}
      {children}
    </Pressable>
  );
}

const useStyles = defineStyles(colors => ({
  row: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.md },
  lastOfThread: { borderBottomWidth: 1, borderColor: colors.line },
  selected: { backgroundColor: colors.panel },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.tint,
  },
}));
