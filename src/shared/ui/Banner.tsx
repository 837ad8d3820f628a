import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'warning' | 'info';
  onPress?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const color = tone === 'warning' ? 'needsReview' : 'tint';
  const content = (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, styles[tone]]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text size={13} weight="semibold" color={color} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} color={color} />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={message} hitSlop={4} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  warning: { backgroundColor: colors.warningWash },
  info: { backgroundColor: colors.tintWash },
  message: { flex: 1 },
}));
