import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/requestError';
import { SPACE } from '../theme/metrics';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSheetSubmission } from './useSheetSubmission';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  /** Shown below the message. */
  children?: ReactNode;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  confirmDisabled,
  children,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirmation = useSheetSubmission({ visible, onClose }, () =>
    onConfirm(),
  );
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onClosed={confirmation.reset}
    >
      <View style={styles.content}>
        <Text color="inkSoft" style={styles.message}>
          {message}
        </Text>
        {children}
        <InlineError
          message={confirmation.error && getErrorMessage(confirmation.error)}
        />
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'filled'}
          disabled={confirmDisabled}
          busy={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="outlined"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  message: { marginBottom: SPACE.xs },
});
