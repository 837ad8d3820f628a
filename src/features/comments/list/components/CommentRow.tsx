import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { SPACE } from '../../../../shared/theme/metrics';
import { Avatar } from '../../../../shared/ui/Avatar';
import type { CommentView } from '../../../../sync/commentEdits';
import { usePerson } from '../../../../sync/overviewHooks';
import { ReactionChips } from '../../reactions/ReactionChips';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useSessionState } from '../../session/sessionContext';
import type { ThreadEntry } from '../../session/threads';
import { CommentAttachments } from '../../attachments/CommentAttachments';
import { CommentBody } from './CommentBody';
import { CommentFooter } from './CommentFooter';
import { CommentHeader } from './CommentHeader';
import { SelectableRow } from './SelectableRow';

const ROOT_AVATAR_SIZE = 28;
const REPLY_AVATAR_SIZE = 22;

export interface CommentRowProps extends ThreadEntry {
  onOpenMenu: (comment: CommentView) => void;
  onReply: (comment: CommentView) => void;
  onOpenLink: (url: string) => void;
  onPreviewAttachment: (attachment: Attachment) => void;
}

export function CommentRow({
  comment,
  thread,
  now,
  onOpenMenu,
  onReply,
  onOpenLink,
  onPreviewAttachment,
}: CommentRowProps & { now: Date }): ReactNode {
  const { selectComment } = useCommentSelection();
  const author = usePerson(comment.authorId);
  const isExpanded = useSessionState(state =>
    state.expandedThreadIds.includes(thread.root.id),
  );
  const isReply = comment.parentId !== null;
  const handleSelect = (): void => selectComment(comment.id);

  return (
    <SelectableRow
      comment={comment}
      thread={thread}
      onOpenMenu={() => onOpenMenu(comment)}
      style={[styles.row, isReply && styles.reply]}
    >
      <Avatar
        name={comment.authorName}
        imageUrl={author?.avatarUrl}
        size={isReply ? REPLY_AVATAR_SIZE : ROOT_AVATAR_SIZE}
      />
      <View style={styles.content}>
        <CommentHeader
          comment={comment}
          now={now}
          onOpenMenu={() => onOpenMenu(comment)}
        />
        <CommentBody
          comment={comment}
          isMuted={thread.root.resolved}
          onSelect={handleSelect}
          onOpenLink={onOpenLink}
        />
        {comment.attachments.length > 0 && (
          <CommentAttachments
            comment={comment}
            onPreview={onPreviewAttachment}
          />
        )}
        {comment.reactions.length > 0 && (
          <ReactionChips
            comment={comment}
            onOpenMenu={() => onOpenMenu(comment)}
          />
        )}
        <CommentFooter
          comment={comment}
          replyCount={isReply ? 0 : thread.replies.length}
          isExpanded={isExpanded}
          onReply={() => onReply(comment)}
        />
      </View>
    </SelectableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingBottom: 2 },
  reply: { paddingTop: 4, paddingLeft: SPACE.md + ROOT_AVATAR_SIZE + SPACE.sm },
  content: { flex: 1 },
});
