import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  buildNoteTimeline,
  overrideTimecode,
} from '../../../../../domain/noteTimeline';
import type { Asset, Version } from '../../../../../domain/schemas/assets';
import {
  MAX_EDL_EVENTS,
  NOTE_FORMATS,
  NOTE_SCOPES,
  type NoteFormat,
  type NoteOptions,
  type NoteScope,
} from '../../../../../domain/schemas/notes';
import { listEarlierVersions } from '../../../../../domain/versions';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Segments } from '../../../../shared/ui/Segments';
import { Text } from '../../../../shared/ui/Text';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { isCommentEdit } from '../../../../sync/state';
import { useSyncState } from '../../../../sync/syncContext';
import { usePostedNotes } from '../../hooks/useVersionNotes';
import { EdlLimitWarning } from './EdlLimitWarning';
import { FormatPicker } from './FormatPicker';
import { TimelineFields, type TimelineOptions } from './TimelineFields';

const FORMAT_PREFERENCE = {
  key: 'notes.format',
  schema: z.enum(NOTE_FORMATS).catch('edl'),
};

const UNTIMED_FORMATS: readonly NoteFormat[] = ['csv', 'pdf'];

interface Props {
  asset: Asset;
  version: Version;
  onSubmit: (options: NoteOptions) => void;
}

export function ExportNotesForm({
  asset,
  version,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation(['versions', 'changes']);
  const { versionId } = version;
  const [preferredFormat, setFormat] = usePreference(FORMAT_PREFERENCE);
  const [scope, setScope] = useState<NoteScope>('all');
  const [includesEarlier, setIncludesEarlier] = useState(false);
  const [timelineOptions, setTimelineOptions] = useState<TimelineOptions>({});
  const [startError, setStartError] = useState<string>();

  const hasUnsentEdits = useSyncState(({ queue }) =>
    queue.some(edit => isCommentEdit(edit) && edit.assetId === asset.id),
  );
  const notesByScope = usePostedNotes(asset, [version]);
  const earlierNotes = usePostedNotes(
    asset,
    listEarlierVersions(asset, version),
  ).open;
  const notes = [
    ...notesByScope[scope],
    ...(includesEarlier ? earlierNotes : []),
  ];
  const timeline = buildNoteTimeline(version, timelineOptions.rate);
  const formats = timeline ? NOTE_FORMATS : UNTIMED_FORMATS;
  const format = formats.includes(preferredFormat) ? preferredFormat : 'csv';

  const submitForm = (): void => {
    const error = timeline
      ? overrideTimecode(timeline, timelineOptions).error
      : undefined;
    setStartError(error);
    if (error === undefined) {
      const earlier = includesEarlier ? 'open' : 'none';
      onSubmit({ ...timelineOptions, format, scope, earlier, versionId });
    }
  };

  return (
    <View style={styles.form}>
      <Segments
        label={t('notes.scope')}
        value={scope}
        onChange={setScope}
        options={NOTE_SCOPES.map(value => ({
          value,
          label: t(`notes.countedScopes.${value}`, {
            count: notesByScope[value].length,
          }),
        }))}
      />
      {earlierNotes.length > 0 && (
        <ToggleRow
          label={t('changes:exportEarlierNotes', {
            count: earlierNotes.length,
          })}
          checked={includesEarlier}
          onChange={setIncludesEarlier}
        />
      )}
      <FormatPicker formats={formats} value={format} onChange={setFormat} />
      {timeline && (
        <TimelineFields
          timeline={timeline}
          media={version}
          options={timelineOptions}
          startError={startError}
          onChange={options => {
            setTimelineOptions(options);
            setStartError(undefined);
          }}
        />
      )}
      {timeline && format === 'edl' && notes.length > MAX_EDL_EVENTS && (
        <EdlLimitWarning
          asset={asset}
          version={version}
          timeline={timeline}
          notes={notes}
        />
      )}
      {hasUnsentEdits && (
        <Text size={13} color="needsReview">
          {t('notes.unsent')}
        </Text>
      )}
      <Button
        label={t('notes.submit', { count: notes.length })}
        disabled={notes.length === 0}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingTop: 4 },
});
