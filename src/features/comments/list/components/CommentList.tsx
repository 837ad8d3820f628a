import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { useCurrentMinute } from '../../../../shared/hooks/useCurrentMinute';
import { useLinkViewer } from '../../../../shared/links/useLinkViewer';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import type { CommentView } from '../../../../sync/commentEdits';
import { useFilteredThreads } from '../../session/useFilteredThreads';
import { useScrollToSelection } from '../hooks/useScrollToSelection';
import { useStartReply } from '../hooks/useStartReply';
import { THREAD_SORT_PREFERENCE } from '../../preferences';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';
import { flattenThreads, sortThreads } from '../../session/threads';
import { AttachmentPreviewSheet } from '../../attachments/AttachmentPreviewSheet';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { EmptyCommentList } from './EmptyCommentList';
import { FilterSummary } from './FilterSummary';

// By default the list follows its first visible row, which hides new rows above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

export function CommentList(): ReactNode {
  const { t } = useTranslation('comments');
  const { openLink, linkSheet } = useLinkViewer();
  const { startReply, confirmationSheet } = useStartReply();
  const { versionId } = useCommentSession();
  const now = useCurrentMinute();
  const [sort] = usePreference(THREAD_SORT_PREFERENCE);
  const filter = useSessionState(state => state.filter);
  const expandedThreadIds = useSessionState(state => state.expandedThreadIds);
  const threads = useFilteredThreads();
  const entries = flattenThreads(sortThreads(threads, sort), ({ root }) =>
    expandedThreadIds.includes(root.id),
  );
  const scrollProps = useScrollToSelection(entries);

  const [menuComment, setMenuComment] = useState<CommentView | null>(null);
  const [previewed, setPreviewed] = useState<Attachment | null>(null);

  return (
    <View role="region" aria-label={t('listLabel')} style={styles.container}>
      {entries.length === 0 ? (
        <EmptyCommentList />
      ) : (
        <>
          <FilterSummary shownCount={threads.length} />
          <VirtualList
            key={`${versionId} ${sort} ${filter}`}
            {...scrollProps}
            data={entries}
            keyExtractor={({ comment }) => comment.id}
            getItemType={({ comment }) => (comment.parentId ? 'reply' : 'root')}
            renderItem={({ item }) => (
              <CommentRow
                comment={item.comment}
                thread={item.thread}
                now={now}
                onOpenMenu={setMenuComment}
                onReply={startReply}
                onOpenLink={openLink}
                onPreviewAttachment={setPreviewed}
              />
            )}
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
      {linkSheet}
      {confirmationSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
