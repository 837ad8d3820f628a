import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Avatar } from '../../../../shared/ui/Avatar';
import type { CommentView } from '../../../../sync/commentEdits';
import { usePerson } from '../../../../sync/overviewHooks';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useSessionState } from '../../session/sessionContext';
import type { ThreadEntry } from '../../session/threads';
import { CommentAttachments } from '../../attachments/CommentAttachments';
import { CommentBody } from './CommentBody';
import { CommentFooter } from './CommentFooter';
import { CommentHeader } from './CommentHeader';

const ROOT_AVATAR_SIZE = 28;
const REPLY_AVATAR_SIZE = 22;

interface Props extends ThreadEntry {
  now: Date;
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
}: Props): ReactNode {
  const styles = useStyles();
  const { selectComment } = useCommentSelection();
  const author = usePerson(comment.authorId);
  const isSelected = useSessionState(
    state => state.selectedCommentId === comment.id,
  );
  const isExpanded = useSessionState(state =>
    state.expandedThreadIds.includes(thread.root.id),
  );
  const isReply = comment.parentId !== null;
  const lastShown = (isExpanded && thread.replies.at(-1)) || thread.root;
  const handleSelect = (): void => selectComment(comment.id);

  return (
    // The row holds other controls, so screen readers select it through its time, pin or drawing.
    <Pressable
      role="article"
      aria-current={isSelected}
      accessible={false}
      tabIndex={-1}
      onPress={handleSelect}
      onLongPress={() => onOpenMenu(comment)}
      style={({ pressed }) => [
        styles.row,
        isReply && styles.reply,
        lastShown.id === comment.id && styles.lastOfThread,
        (isSelected || pressed) && styles.selected,
      ]}
    >
      {isSelected && <View style={styles.selectionBar} />}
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
        <CommentFooter
          comment={comment}
          replyCount={isReply ? 0 : thread.replies.length}
          isExpanded={isExpanded}
          onReply={() => onReply(comment)}
        />
      </View>
    </Pressable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: 2,
    paddingHorizontal: SPACE.md,
  },
  reply: { paddingTop: 4, paddingLeft: SPACE.md + ROOT_AVATAR_SIZE + SPACE.sm },
  lastOfThread: { borderBottomWidth: 1, borderColor: colors.line },
  selected: { backgroundColor: colors.panel },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.tint,
  },
  content: { flex: 1 },
}));
