import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { supportsDropFrame } from '../../../../../domain/frames';
import { isDropFrame } from '../../../../../domain/noteTimeline';
import type { FrameTiming, Media } from '../../../../../domain/schemas/media';
import type { NoteOptions } from '../../../../../domain/schemas/notes';
import { formatSmpte } from '../../../../../domain/timeFormat';
import { TextField } from '../../../../shared/ui/TextField';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { RatePicker } from './RatePicker';

export type TimelineOptions = Pick<NoteOptions, 'start' | 'counting' | 'rate'>;

interface Props {
  /** The file's own timeline, which `options` override. */
  timeline: FrameTiming;
  media: Media;
  options: TimelineOptions;
  startError: string | undefined;
  onChange: (options: TimelineOptions) => void;
}

export function TimelineFields({
  timeline,
  media,
  options,
  startError,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const startText = options.start ?? formatSmpte(timeline, 0);
  return (
    <>
      <RatePicker
        media={media}
        value={options.rate}
        // The new rate may have no drop-frame counting, so that choice is reset.
        onChange={rate => onChange({ rate, start: options.start })}
      />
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
