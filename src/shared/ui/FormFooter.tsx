import type { ReactNode } from 'react';
import { View } from 'react-native';
import { READABLE_WIDTH, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { InlineError } from './InlineError';

interface Props {
  error: string | null;
  children: ReactNode;
}

/** The buttons under a screen's scrolling form, and why it was not saved. */
export function FormFooter({ error, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.column}>
        <InlineError message={error} />
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  footer: { borderTopWidth: 1, borderColor: colors.line },
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    gap: SPACE.xs,
  },
}));
