import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Text } from './Text';

export const FILL_PANEL_HEIGHT = 640;

/** What a bottom sheet and a popover both show. */
export interface PanelProps {
  title: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
  /** `scroll` fits its content. `fill` is tall and unpadded, for content with its own list. */
  layout?: 'scroll' | 'fill';
  onClose: () => void;
  children: ReactNode;
}

export function PanelTitle({
  title,
  action,
  size,
}: PanelProps & { size: 14 | 16 }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <Text
        role="heading"
        size={size}
        weight="bold"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

export function PanelBody({ layout, footer, children }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {layout === 'fill' ? (
        <View style={styles.filledContent}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
  },
  title: { flex: 1, paddingRight: 12, paddingVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  filledContent: { flex: 1 },
  footer: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
