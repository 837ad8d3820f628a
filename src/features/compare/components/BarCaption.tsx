import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '../../playback/components/transport/transportMetrics';

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
};

interface Props {
  icon?: ReactNode;
  title: string;
  subtitle?: string;
}

export function BarCaption({ icon, title, subtitle }: Props): ReactNode {
  return (
    <View accessible style={styles.caption}>
      <View style={styles.titleRow}>
        {icon}
        <Text {...TEXT_PROPS} weight="semibold" tabular style={styles.title}>
          {title}
        </Text>
      </View>
      {subtitle !== undefined && (
        <Text {...TEXT_PROPS} size={11} color="inkSoft" centered>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
});
