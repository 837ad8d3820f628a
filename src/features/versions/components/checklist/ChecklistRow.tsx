import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canResolveThread } from '../../../../../domain/commentRules';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Comment } from '../../../../../domain/schemas/comments';
import { useViewer } from '../../../../shared/api/viewerContext';
import { formatAuthorName } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Chip } from '../../../../shared/ui/Chip';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Text } from '../../../../shared/ui/Text';
import { useEnqueueEdit } from '../../../../sync/editHooks';
import { usePermissions } from '../../../../sync/overviewHooks';
import { transferPosition, type Position } from '../../../playback/engine/clip';
import { useClip } from '../../../playback/hooks/useClip';
import { useTimeFormatter } from '../../../playback/hooks/useTimeFormatter';
import { useVersionSession } from '../../sessionContext';

export interface ChecklistEntry {
  note: Comment;
  /** The version that the note was written on. */
  noteVersion: Version;
  replyCount: number;
}

/** Shows a note's time, and seeks the cut on screen to the matching frame. */
function SeekChip({
  noteVersion,
  position,
}: {
  noteVersion: Version;
  position: Position;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('versions');
  const { controller } = useVersionSession().playback;
  const { clip } = useClip(noteVersion);
  const formatPosition = useTimeFormatter();
  const time = formatPosition(clip, position);
  return (
    <Chip
      active
      label={time}
      aria-label={t('checklist.seek', { time })}
      onPress={() =>
        controller.showPosition(
          transferPosition(position, clip, controller.store.getState().clip),
        )
      }
      style={styles.time}
    />
  );
}

export function ChecklistRow({
  note,
  noteVersion,
  replyCount,
  projectId,
  onToggle,
}: ChecklistEntry & { projectId: string; onToggle: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('versions');
  const { authorId } = useViewer().author;
  const permissions = usePermissions(projectId);
  const enqueueEdit = useEnqueueEdit(projectId);
  const { id: commentId, assetId, resolved, timecodeMs, frame } = note;

  const [text = t('checklist.deleted'), ...extras] = compact([
    note.text,
    note.annotation && t('checklist.drawing'),
    ...note.attachments.map(({ name }) => name),
  ]);
  const details = compact([
    formatAuthorName(note),
    t('label', { number: noteVersion.versionNumber }),
    replyCount > 0 && t('checklist.replies', { count: replyCount }),
    ...extras,
  ]);

  const toggleResolved = (): void => {
    onToggle();
    enqueueEdit({
      type: 'resolveComment',
      assetId,
      commentId,
      resolved: !resolved,
    });
  };

  return (
    <View style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={resolved}
        label={t('checklist.resolve', { text })}
        icon={resolved ? 'check-box' : 'check-box-outline-blank'}
        color={resolved ? 'approved' : 'inkSoft'}
        disabled={!canResolveThread({ authorId, permissions }, note)}
        onPress={toggleResolved}
      />
      <View style={styles.body}>
        <Text
          color={resolved ? 'inkSoft' : 'ink'}
          style={resolved && styles.resolvedText}
        >
          {text}
        </Text>
        <Text size={12} color="inkSoft" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      {timecodeMs !== null && (
        <SeekChip
          noteVersion={noteVersion}
          position={{ positionMs: timecodeMs, frame }}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 4,
    paddingLeft: 4,
    paddingRight: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  body: { flex: 1, gap: 2, paddingVertical: 12, overflow: 'hidden' },
  resolvedText: { textDecorationLine: 'line-through' },
  time: {
    minWidth: 60,
    justifyContent: 'center',
    marginTop: 8,
    marginLeft: SPACE.xs,
  },
}));
