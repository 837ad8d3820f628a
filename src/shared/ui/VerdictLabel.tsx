import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../../domain/schemas/assets';
import { Icon } from './Icon';
import { Text } from './Text';
import { VERDICT_STYLES } from './verdictStyles';

export function VerdictLabel({
  verdict,
  text,
  size = 11,
}: {
  verdict: Verdict;
  /** Replaces the verdict's name. */
  text?: string;
  size?: 11 | 13;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = VERDICT_STYLES[verdict];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={size + 2} color={color} />
      <Text
        size={size}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {text ?? t(`verdicts.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
