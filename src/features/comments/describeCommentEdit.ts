import { i18n } from '../../i18n';
import { listEditFiles, type CommentEdit } from '../../sync/commentEdits';

/** What the user typed, or else what they did, for an edit that was not sent. */
export function describeCommentEdit(edit: CommentEdit): string {
  const t = i18n.getFixedT(null, 'comments');
  switch (edit.type) {
    case 'createComment':
      return (
        edit.request.text ||
        listEditFiles(edit)
          .map(({ name }) => name)
          .join(', ') ||
        t('drawing')
      );
    case 'editComment':
      return edit.text || t('editComment');
    case 'resolveComment':
      return t(edit.resolved ? 'resolve' : 'reopen');
    case 'reactToComment':
      return t(
        edit.reaction.active ? 'reactions.adding' : 'reactions.removing',
        { emoji: edit.reaction.emoji },
      );
    case 'deleteComment':
      return t('deleteComment');
  }
}
