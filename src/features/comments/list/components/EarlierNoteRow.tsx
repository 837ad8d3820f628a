import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOwnComment } from '../../../../../domain/commentRules';
import type { Version } from '../../../../../domain/schemas/assets';
import { formatAuthorName } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Text } from '../../../../shared/ui/Text';
import { CommentAttachments } from '../../attachments/CommentAttachments';
import { ReactionChips } from '../../reactions/ReactionChips';
import { describeOutcome } from '../../session/earlierNotes';
import { useSessionState } from '../../session/sessionContext';
import type { NoteOrigin } from '../../session/threads';
import { useCommentActor } from '../../session/useCommentActor';
import { useCommentSelection } from '../../session/useCommentSelection';
import { BeforeAndAfter } from './BeforeAndAfter';
import { CommentBody } from './CommentBody';
import { CommentFooter } from './CommentFooter';
import type { CommentRowProps } from './CommentRow';
import { ResolutionToggle } from './ResolutionToggle';
import { SelectableRow } from './SelectableRow';

interface Props extends CommentRowProps {
  origin: NoteOrigin;
  onCompare: (otherVersion: Version) => void;
}

/** A note of an earlier version. Selecting it opens its before and after, and its actions. */
export function EarlierNoteRow({
  comment,
  thread,
  origin,
  onCompare,
  onOpenMenu,
  onReply,
  onOpenLink,
  onPreviewAttachment,
}: Props): ReactNode {
  const { t } = useTranslation('comments');
  const actor = useCommentActor();
  const { selectComment } = useCommentSelection();
  const isOpen = useSessionState(state => state.openThreadId === comment.id);
  const showsReplies = useSessionState(state =>
    state.expandedThreadIds.includes(comment.id),
  );
  const { attachments } = comment;
  const replyCount = thread.replies.length;
  const showsFooter = isOpen || showsReplies;
  const details = compact([
    isOwnComment(actor, comment) ? t('earlier.you') : formatAuthorName(comment),
    !showsFooter && comment.audience === 'team' && t('audience.team'),
    describeOutcome(comment, origin),
    !isOpen &&
      attachments.length > 0 &&
      t('earlier.attachmentCount', { count: attachments.length }),
    comment.isPending && t('pending'),
  ]);
  const selectNote = (): void => selectComment(comment.id);

  return (
    <SelectableRow
      comment={comment}
      thread={thread}
      onOpenMenu={() => onOpenMenu(comment)}
      style={!showsFooter && styles.closed}
    >
      <View style={styles.columns}>
        <View style={styles.content}>
          <CommentBody
            comment={comment}
            isMuted={false}
            onSelect={selectNote}
            onOpenLink={onOpenLink}
          />
          <Text
            role="button"
            aria-expanded={isOpen}
            size={12}
            color="inkSoft"
            onPress={selectNote}
            style={styles.details}
          >
            {details.join(' · ')}
            {!showsFooter && replyCount > 0 && (
              <>
                {' · '}
                <Text size={12} weight="semibold" color="tint">
                  {t('replyCount', { count: replyCount })}
                </Text>
              </>
            )}
          </Text>
        </View>
        <ResolutionToggle note={comment} />
      </View>
      {isOpen && (
        <BeforeAndAfter
          key={comment.id}
          note={comment}
          origin={origin}
          onPress={() => {
            selectNote();
            onCompare(origin.version);
          }}
        />
      )}
      {isOpen && attachments.length > 0 && (
        <CommentAttachments comment={comment} onPreview={onPreviewAttachment} />
      )}
      {showsFooter && comment.reactions.length > 0 && (
        <ReactionChips
          comment={comment}
          onOpenMenu={() => onOpenMenu(comment)}
        />
      )}
      {showsFooter && (
        <View style={styles.footer}>
          <View style={styles.content}>
            <CommentFooter
              comment={comment}
              replyCount={replyCount}
              isExpanded={showsReplies}
              onReply={() => onReply(comment)}
            />
          </View>
          <IconButton
            icon="more-horiz"
            iconSize={20}
            color="inkSoft"
            label={t('actions')}
            onPress={() => onOpenMenu(comment)}
          />
        </View>
      )}
    </SelectableRow>
  );
}

const styles = StyleSheet.create({
  closed: { paddingBottom: SPACE.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1 },
  details: { marginTop: 3 },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
});
