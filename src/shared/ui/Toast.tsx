import { compact } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../createRequiredContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, READABLE_WIDTH, SPACE } from '../theme/metrics';
import { defineStyles, ThemeScope } from '../theme/theme';
import { Button } from './Button';
import { absorbSecondTap } from './DoubleTapGuard';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';

const DURATION_PER_TEXT_MS = 4000;
// Clears the tab bar with the upload bar, and the comment composer.
const BOTTOM_OFFSET = 108;
const MAX_VISIBLE_TOASTS = 3;
export const UNDO_DURATION_MS = 8000;

interface Toast {
  message: string;
  /** Smaller lines under the message. Null ones are skipped. */
  details?: (string | null)[];
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ActiveToast extends Toast {
  id: number;
  details: string[];
  expiresAtMs: number;
}

const [ToastContext, useShowToast] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');
export { useShowToast };

function ToastCard({
  toast,
  onDismiss,
}: {
  toast: ActiveToast;
  onDismiss: (id: number) => void;
}): ReactNode {
  const styles = useStyles();
  const { id, message, details, action, expiresAtMs } = toast;
  useAnnouncement([message, ...details].join('\n'));

  useEffect(() => {
    const timer = setTimeout(() => onDismiss(id), expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [id, expiresAtMs, onDismiss]);

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.toast, !action && styles.passive]}
    >
      <View style={styles.texts}>
        <Text weight="medium">{message}</Text>
        {details.map(detail => (
          <Text key={detail} size={12} color="inkSoft">
            {detail}
          </Text>
        ))}
      </View>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            absorbSecondTap();
            onDismiss(id);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useToastClearance();
  const [toasts, setToasts] = useState<ActiveToast[]>([]);

  const showToast = (toast: Toast): void => {
    const details = compact(toast.details ?? []);
    const durationMs =
      toast.durationMs ?? (1 + details.length) * DURATION_PER_TEXT_MS;
    const expiresAtMs = Date.now() + durationMs;
    setToasts(current => {
      // A toast with an action, such as Undo, keeps its full time; plain ones are replaced.
      const kept = current.filter(({ action }) => action);
      const id = (current.at(-1)?.id ?? 0) + 1;
      return [...kept, { ...toast, id, details, expiresAtMs }].slice(
        -MAX_VISIBLE_TOASTS,
      );
    });
  };
  const dismissToast = (id: number): void =>
    setToasts(current => current.filter(toast => toast.id !== id));

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.anchor}>
        <View
          style={[
            styles.stack,
            { marginBottom: insets.bottom + BOTTOM_OFFSET + clearance },
          ]}
        >
          <ThemeScope scheme="dark">
            {toasts.map(toast => (
              <ToastCard
                key={toast.id}
                toast={toast}
                onDismiss={dismissToast}
              />
            ))}
          </ThemeScope>
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = defineStyles(colors => ({
  anchor: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  stack: {
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: READABLE_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  passive: { pointerEvents: 'none' },
  texts: { flexShrink: 1, gap: 2, paddingVertical: SPACE.sm, paddingRight: 12 },
}));
