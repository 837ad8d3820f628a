import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '../../../../../domain/schemas/comments';
import { formatCropName } from '../../../guides/aspectRatios';
import { getAudienceAppearance } from '../../audience/audienceAppearance';
import { useIsVisitor, useShareAudiences } from '../../audience/useAudience';
import type { PlacedComment } from '../../session/threads';
import { useCommentActor } from '../../session/useCommentActor';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useSessionState } from '../../session/sessionContext';
import { FooterItem } from './FooterItem';

function AudienceLabel({ comment }: { comment: Comment }): ReactNode {
  const shares = useShareAudiences(comment.audience === 'share');
  const { icon, label } = getAudienceAppearance(
    comment,
    comment.versionId,
    shares,
  );
  return <FooterItem icon={icon} label={label} />;
}

interface Props {
  comment: PlacedComment;
  replyCount: number;
  isExpanded: boolean;
  onReply: () => void;
}

export function CommentFooter({
  comment,
  replyCount,
  isExpanded,
  onReply,
}: Props): ReactNode {
  const { t } = useTranslation('comments');
  const { selectComment, toggleLoop, toggleReplies } = useCommentSelection();
  const canComment = useCommentActor().permissions.includes('comment');
  const isVisitor = useIsVisitor();
  const isLooping = useSessionState(
    state => state.loopingCommentId === comment.id,
  );

  return (
    <View style={styles.footer}>
      {canComment && <FooterItem label={t('reply')} onPress={onReply} />}
      {replyCount > 0 && (
        <FooterItem
          color="tint"
          label={
            isExpanded
              ? t('hideReplies')
              : t('replyCount', { count: replyCount })
          }
          onPress={() => toggleReplies(comment.id)}
        />
      )}
      {comment.endTimecodeMs !== null && (
        <FooterItem
          icon="repeat"
          color={isLooping ? 'tint' : 'inkSoft'}
          label={t(isLooping ? 'stopLoop' : 'loop')}
          onPress={() => toggleLoop(comment)}
        />
      )}
      {comment.annotation && (
        <FooterItem
          icon="draw-outline"
          label={t('drawing')}
          onPress={() => selectComment(comment.id)}
        />
      )}
      {comment.crop && (
        <FooterItem
          icon="crop"
          label={formatCropName(comment.crop)}
          onPress={() => selectComment(comment.id)}
        />
      )}
      {!comment.parentId && comment.audience !== 'project' && !isVisitor && (
        <AudienceLabel comment={comment} />
      )}
      {comment.resolved && !comment.origin && (
        <FooterItem icon="check" color="approved" label={t('resolved')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
  },
});
