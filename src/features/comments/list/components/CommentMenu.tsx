import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canDeleteComment,
  canEditComment,
  hasContent,
} from '../../../../../domain/commentRules';
import type { Comment } from '../../../../../domain/schemas/comments';
import { useDevice } from '../../../../shared/device/device';
import { formatAuthorName } from '../../../../shared/format';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../../shared/ui/Toast';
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

  const copyWithToast = async (
    text: string,
    message: string,
  ): Promise<void> => {
    await copyText(text);
    showToast({ message });
  };

  const listItems = (target: Comment): (MenuItem | false)[] => [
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
        onClose={onClose}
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
