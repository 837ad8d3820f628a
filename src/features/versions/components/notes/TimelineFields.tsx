import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isDropFrame,
  supportsDropFrame,
} from '../../../../../domain/noteTimeline';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import {
  TIMELINE_RATES,
  type NoteOptions,
} from '../../../../../domain/schemas/notes';
import { formatSmpte } from '../../../../../domain/timeFormat';
import { SPACE } from '../../../../shared/theme/metrics';
import { Segments } from '../../../../shared/ui/Segments';
import { Text } from '../../../../shared/ui/Text';
import { TextField } from '../../../../shared/ui/TextField';
import { ToggleRow } from '../../../../shared/ui/Toggle';

export type TimelineOptions = Pick<NoteOptions, 'start' | 'counting' | 'rate'>;

interface Props {
  /** The file's own timeline, which `options` override. */
  timeline: FrameTiming;
  needsRate: boolean;
  options: TimelineOptions;
  startError: string | undefined;
  onChange: (options: TimelineOptions) => void;
}

export function TimelineFields({
  timeline,
  needsRate,
  options,
  startError,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const startText = options.start ?? formatSmpte(timeline, 0);
  return (
    <>
      {needsRate && (
        <View style={styles.rate}>
          <Text size={13} weight="semibold">
            {t('notes.rate')}
          </Text>
          <Segments
            label={t('notes.rate')}
            value={options.rate}
            options={TIMELINE_RATES.map(value => ({ value, label: value }))}
            // The new rate may have no drop-frame counting, so that choice is reset.
            onChange={rate => onChange({ rate, start: options.start })}
          />
        </View>
      )}
      <View>
        <TextField
          label={t('notes.start')}
          hint={t('notes.startHint')}
          error={startError}
          value={startText}
          onChangeText={start => onChange({ ...options, start })}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
        />
        {supportsDropFrame(timeline) && (
          <ToggleRow
            label={t('notes.dropFrame')}
            checked={isDropFrame(timeline, options)}
            onChange={isChecked =>
              onChange({
                ...options,
                counting: isChecked ? 'drop' : 'non-drop',
              })
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rate: { gap: SPACE.xs },
});
