import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../../../domain/shareRules';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function VerdictLabel({
  verdict,
}: {
  verdict: NonNullable<Verdict>;
}): ReactNode {
  const { t } = useTranslation('shareViewer');
  return (
    <View style={styles.label}>
      <Icon
        name={verdict === 'approved' ? 'check-circle' : 'cancel'}
        size={13}
        color={verdict}
      />
      <Text
        size={11}
        weight="semibold"
        color={verdict}
        maxFontSizeMultiplier={1.2}
      >
        {t(`gallery.verdicts.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
