import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findTimelineRate,
  getTimebase,
  type TimelineRate,
} from '../../../../../domain/frames';
import {
  buildNoteTimeline,
  listOfferedRates,
} from '../../../../../domain/noteTimeline';
import type { Media } from '../../../../../domain/schemas/media';
import { SPACE } from '../../../../shared/theme/metrics';
import { Chip } from '../../../../shared/ui/Chip';
import { Text } from '../../../../shared/ui/Text';

interface Props {
  media: Media;
  /** Undefined stands for the rate of the Player's timecode. */
  value: TimelineRate | undefined;
  onChange: (rate: TimelineRate | undefined) => void;
}

/** Renders nothing for media with a constant rate. */
export function RatePicker({ media, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('versions');
  const rates = listOfferedRates(media);
  const ownTimeline = buildNoteTimeline(media);
  if (!ownTimeline || rates.length === 0) {
    return null;
  }
  const ownRate = findTimelineRate(ownTimeline);
  const selectedRate = value ?? ownRate;
  return (
    <View style={styles.picker}>
      <Text size={13} weight="semibold">
        {t('notes.rate')}
      </Text>
      <View role="radiogroup" aria-label={t('notes.rate')} style={styles.rates}>
        {!ownRate && (
          <Chip
            role="radio"
            aria-checked={!selectedRate}
            active={!selectedRate}
            label={t('notes.ownRate', { rate: getTimebase(ownTimeline) })}
            onPress={() => onChange(undefined)}
            style={[styles.rate, styles.ownRate]}
          />
        )}
        {rates.map(rate => (
          <Chip
            key={rate}
            role="radio"
            aria-checked={rate === selectedRate}
            active={rate === selectedRate}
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
  ownRate: { flexBasis: '100%' },
});
