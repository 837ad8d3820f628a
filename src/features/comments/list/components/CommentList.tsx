import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { useCurrentMinute } from '../../../../shared/hooks/useCurrentMinute';
import { useLinkViewer } from '../../../../shared/links/useLinkViewer';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import type { CommentView } from '../../../../sync/commentEdits';
import {
  NoteSectionsContext,
  useCommentSession,
  useSessionState,
  useThreads,
} from '../../session/sessionContext';
import { useFilteredThreads } from '../../session/useFilteredThreads';
import { useScrollToSelection } from '../hooks/useScrollToSelection';
import { useStartReply } from '../hooks/useStartReply';
import { THREAD_SORT_PREFERENCE } from '../../preferences';
import { sortThreads } from '../../session/threads';
import { AttachmentPreviewSheet } from '../../attachments/AttachmentPreviewSheet';
import { buildListRows, type ListRow } from '../listRows';
import { CommentFilterButton } from './CommentFilterButton';
import { CommentFilterSheet } from './CommentFilterSheet';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { EarlierNoteRow } from './EarlierNoteRow';
import { EmptyCommentList } from './EmptyCommentList';
import { FilterSummary } from './FilterSummary';
import { CurrentSectionHeader, NoteSectionHeader } from './SectionHeaders';

// By default the list follows its first visible row, which hides new rows above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface Props {
  /** For a panel whose tab strip has no room for it. */
  hasFilterButton: boolean;
  onCompare: (otherVersion: Version) => void;
}

export function CommentList({ hasFilterButton, onCompare }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const { openLink, linkSheet } = useLinkViewer();
  const { startReply, confirmationSheet } = useStartReply();
  const { versionId } = useCommentSession();
  const now = useCurrentMinute();
  const [sort] = usePreference(THREAD_SORT_PREFERENCE);
  const filter = useSessionState(state => state.filter);
  const expandedThreadIds = useSessionState(state => state.expandedThreadIds);
  const threads = useFilteredThreads();
  const threadCount = useThreads().length;
  const sections = useContext(NoteSectionsContext);
  const rows = buildListRows(
    sortThreads(threads, sort),
    sections,
    expandedThreadIds,
  );
  const scrollProps = useScrollToSelection(rows);

  const [menuComment, setMenuComment] = useState<CommentView | null>(null);
  const [previewed, setPreviewed] = useState<Attachment | null>(null);

  const filterButton = hasFilterButton && threadCount > 1 && (
    <CommentFilterButton />
  );
  const renderRow = (row: ListRow, index: number): ReactElement => {
    if (row.type === 'section') {
      return (
        <NoteSectionHeader
          section={row.section}
          trailing={index === 0 && filterButton}
        />
      );
    }
    const { comment, thread } = row;
    const rowProps = {
      comment,
      thread,
      onOpenMenu: setMenuComment,
      onReply: startReply,
      onOpenLink: openLink,
      onPreviewAttachment: setPreviewed,
    };
    return row.type === 'earlierRoot' && comment.origin ? (
      <EarlierNoteRow
        {...rowProps}
        origin={comment.origin}
        onCompare={onCompare}
      />
    ) : (
      <CommentRow {...rowProps} now={now} />
    );
  };

  return (
    <View role="region" aria-label={t('listLabel')} style={styles.container}>
      {rows.length === 0 ? (
        <EmptyCommentList />
      ) : (
        <>
          <FilterSummary shownCount={threads.length} />
          <VirtualList
            key={`${versionId} ${sort} ${filter}`}
            {...scrollProps}
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListHeaderComponent={
              filterButton && rows[0]?.type !== 'section' ? (
                <CurrentSectionHeader trailing={filterButton} />
              ) : null
            }
            maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
            keyboardShouldPersistTaps="handled"
          />
        </>
      )}
      <CommentMenu comment={menuComment} onClose={() => setMenuComment(null)} />
      <AttachmentPreviewSheet
        attachment={previewed}
        onClose={() => setPreviewed(null)}
      />
      <CommentFilterSheet />
      {linkSheet}
      {confirmationSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
