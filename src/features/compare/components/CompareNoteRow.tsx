import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatAuthorName } from '../../../shared/format';
import { HEADER_HEIGHT, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Avatar } from '../../../shared/ui/Avatar';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePerson } from '../../../sync/overviewHooks';
import { ResolutionToggle } from '../../comments/list/components/ResolutionToggle';
import { findCurrentThread } from '../../comments/session/commentTiming';
import { useThreads } from '../../comments/session/sessionContext';
import {
  sortThreads,
  type PlacedComment,
} from '../../comments/session/threads';
import { useCommentSelection } from '../../comments/session/useCommentSelection';
import { MAX_CONTROL_FONT_SCALE } from '../../playback/components/transport/transportMetrics';
import type { CompareSession } from '../compareContext';
import { useComparedChange } from '../hooks/useComparedChange';

// The row's height is fixed, so that the stage stays still as notes come and go.
const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
};

/** The two versions of a document may show pages with different numbers. */
function isOnShownPage(
  { playbacks: { from, to } }: CompareSession,
  note: PlacedComment,
): boolean {
  const { paging } = note.versionId === from.version.versionId ? from : to;
  return note.page === paging?.requestedPage;
}

/** A note on the page or the change on screen, or else the comment at the playhead. */
function useRelevantNote(compare: CompareSession): PlacedComment | undefined {
  const item = useComparedChange(compare);
  const threads = sortThreads(useThreads(), 'timecode');
  const changeThreads = threads.filter(
    ({ root }) => item && root.origin?.placement?.changes.includes(item.change),
  );
  const { controller } = compare.playbacks[compare.activeSide];
  const pageThread = threads.find(({ root }) => isOnShownPage(compare, root));
  return useStore(
    controller.store,
    ({ positionMs }) =>
      (
        pageThread ??
        findCurrentThread(changeThreads, positionMs) ??
        changeThreads[0] ??
        findCurrentThread(threads, positionMs)
      )?.root,
  );
}

function NoteSummary({ note }: { note: PlacedComment }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['compare', 'versions']);
  const author = usePerson(note.authorId);
  return (
    <>
      <Avatar name={note.authorName} imageUrl={author?.avatarUrl} size={28} />
      <View style={styles.texts}>
        <Text {...TEXT_PROPS} size={12} weight="semibold">
          {formatAuthorName(note)}
          {note.origin && (
            <Text size={12} color="inkSoft">
              {` ${t('versions:label', { number: note.origin.version.versionNumber })}`}
            </Text>
          )}
        </Text>
        <Text {...TEXT_PROPS}>{note.text || t('notes.open')}</Text>
      </View>
    </>
  );
}

interface Props {
  compare: CompareSession;
  /** True while the panel is dragged, which a mouse ends with a click. */
  ignoresPresses: boolean;
  onExpand: () => void;
}

/** Stands in for the collapsed panel's tabs, with the one note that the moment on screen is about. */
export function CompareNoteRow({
  compare,
  ignoresPresses,
  onExpand,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['compare', 'player']);
  const { selectComment } = useCommentSelection();
  const count = useThreads().length;
  const note = useRelevantNote(compare);
  const openNote = note
    ? () => selectComment(note.id, { keepsPage: true })
    : onExpand;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => ignoresPresses || openNote()}
        style={styles.summary}
      >
        {note ? (
          <NoteSummary note={note} />
        ) : (
          <Text {...TEXT_PROPS} size={13} color="inkSoft">
            {t('notes.count', { count })}
          </Text>
        )}
      </Touchable>
      {note && <ResolutionToggle note={note} style={styles.toggle} />}
      <IconButton
        icon="keyboard-arrow-up"
        color="inkSoft"
        label={t('player:panel.expand')}
        onPress={onExpand}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  texts: { flex: 1 },
  toggle: { marginTop: 0, marginRight: 0, paddingRight: 0 },
}));
