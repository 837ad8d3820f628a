import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../createRequiredContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, READABLE_WIDTH, SPACE } from '../theme/metrics';
import { defineStyles, ThemeScope } from '../theme/theme';
import { Button } from './Button';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';

const DEFAULT_DURATION_MS = 4000;
// Clears the tab bar with the upload bar, and the comment composer.
const BOTTOM_OFFSET = 108;
const MAX_VISIBLE_TOASTS = 3;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ActiveToast extends Toast {
  id: number;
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
  const { id, message, action, expiresAtMs } = toast;
  useAnnouncement(message);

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
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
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
    const expiresAtMs = Date.now() + (toast.durationMs ?? DEFAULT_DURATION_MS);
    setToasts(current => {
      // A toast with an action, such as Undo, keeps its full time; plain ones are replaced.
      const kept = current.filter(({ action }) => action);
      const id = (current.at(-1)?.id ?? 0) + 1;
      return [...kept, { ...toast, id, expiresAtMs }].slice(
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
  message: { flexShrink: 1, paddingVertical: SPACE.sm, paddingRight: 12 },
}));
