import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useDevice } from '../../../shared/device/device';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';

interface Props {
  title: string;
  message: string;
  secret: string;
  /** Unmount the sheet here, which drops the secret. */
  onClosed: () => void;
}

/** Shows a secret for the only time. It opens on mounting. */
export function SecretSheet({
  title,
  message,
  secret,
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation(['scripting', 'common']);
  const styles = useStyles();
  const { copyText } = useDevice();
  const [visible, setVisible] = useState(true);
  const copying = useMutation({ mutationFn: () => copyText(secret) });
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={() => setVisible(false)}
      onClosed={onClosed}
    >
      <View style={styles.content}>
        <Text color="inkSoft">{message}</Text>
        <View style={styles.secret}>
          <Text selectable tabular weight="medium">
            {secret}
          </Text>
        </View>
        <InlineError
          message={copying.error && getErrorMessage(copying.error)}
        />
        <Button
          icon={copying.isSuccess ? 'check' : 'content-copy-outline'}
          label={t(copying.isSuccess ? 'copied' : 'copy')}
          onPress={() => copying.mutate()}
        />
        <Button
          variant="plain"
          label={t('common:done')}
          onPress={() => setVisible(false)}
        />
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  content: { gap: SPACE.md },
  secret: {
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
