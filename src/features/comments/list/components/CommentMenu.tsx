import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canDeleteComment,
  canEditComment,
  canReactToComment,
  hasContent,
} from '../../../../../domain/commentRules';
import type { Comment, Reaction } from '../../../../../domain/schemas/comments';
import { useDevice } from '../../../../shared/device/device';
import { formatAuthorName } from '../../../../shared/format';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../../shared/ui/Toast';
import { EmojiSheet } from '../../composer/components/EmojiSheet';
import { QuickReactions } from '../../reactions/QuickReactions';
import { ReactionsSheet } from '../../reactions/ReactionsSheet';
import { useReactions } from '../../reactions/useReactions';
import { useBuildCommentLink } from '../commentLinkContext';
import { useCommentActions } from '../hooks/useCommentActions';
import { useCommentActor } from '../../session/useCommentActor';

interface Props {
  /** Null while the menu is closed. */
  comment: Comment | null;
  onClose: () => void;
}

export function CommentMenu({ comment, onClose }: Props): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const { copyText } = useDevice();
  const showToast = useShowToast();
  const actor = useCommentActor();
  const buildCommentLink = useBuildCommentLink();
  const { startEdit, deleteComment } = useCommentActions();
  const [commentToDelete, setCommentToDelete] = useState<Comment | null>(null);
  const { setReaction } = useReactions();
  const [pickerComment, setPickerComment] = useState<Comment | null>(null);
  const [listedReactions, setListedReactions] = useState<Reaction[] | null>(
    null,
  );

  const copyWithToast = async (
    text: string,
    message: string,
  ): Promise<void> => {
    await copyText(text);
    showToast({ message });
  };

  const listItems = (target: Comment): (MenuItem | false)[] => [
    target.reactions.length > 0 && {
      icon: 'group-outline',
      label: t('reactions.showPeople'),
      onSelect: () => setListedReactions(target.reactions),
    },
    hasContent(target) &&
      canEditComment(actor, target) && {
        icon: 'edit-outline',
        label: t('editComment'),
        onSelect: () => startEdit(target),
      },
    {
      icon: 'link',
      label: t('copyLink'),
      onSelect: () => copyWithToast(buildCommentLink(target), t('linkCopied')),
    },
    target.text !== '' && {
      icon: 'content-copy-outline',
      label: t('copyText'),
      onSelect: () => copyWithToast(target.text, t('textCopied')),
    },
    hasContent(target) &&
      canDeleteComment(actor, target) && {
        icon: 'delete-outline',
        color: 'rejected',
        label: t('deleteComment'),
        onSelect: () => setCommentToDelete(target),
      },
  ];

  return (
    <>
      <MenuSheet
        visible={comment !== null}
        title={
          comment ? t('commentBy', { name: formatAuthorName(comment) }) : ''
        }
        items={comment ? listItems(comment) : []}
        header={
          comment &&
          canReactToComment(actor, comment) && (
            <QuickReactions
              comment={comment}
              onClose={onClose}
              onOpenPicker={() => setPickerComment(comment)}
            />
          )
        }
        onClose={onClose}
      />
      <EmojiSheet
        visible={pickerComment !== null}
        onSelect={emoji =>
          pickerComment && setReaction(pickerComment, { emoji, active: true })
        }
        onClose={() => setPickerComment(null)}
      />
      <ReactionsSheet
        reactions={listedReactions}
        onClose={() => setListedReactions(null)}
      />
      <ConfirmSheet
        destructive
        visible={commentToDelete !== null}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => commentToDelete && deleteComment(commentToDelete)}
        onClose={() => setCommentToDelete(null)}
      />
    </>
  );
}
