import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineRate } from '../../../../../domain/frames';
import { SPACE } from '../../../../shared/theme/metrics';
import { Chip } from '../../../../shared/ui/Chip';
import { Text } from '../../../../shared/ui/Text';

interface Props {
  rates: readonly TimelineRate[];
  value: TimelineRate;
  onChange: (rate: TimelineRate) => void;
}

export function RatePicker({ rates, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('versions');
  return (
    <View style={styles.picker}>
      <Text size={13} weight="semibold">
        {t('notes.rate')}
      </Text>
      <View role="radiogroup" aria-label={t('notes.rate')} style={styles.rates}>
        {rates.map(rate => (
          <Chip
            key={rate}
            role="radio"
            aria-checked={rate === value}
            active={rate === value}
            label={rate}
            onPress={() => onChange(rate)}
            style={styles.rate}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs },
  // The gap keeps the hit areas of two rows apart.
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 * SPACE.xs },
  rate: {
    flexBasis: '21%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
});
