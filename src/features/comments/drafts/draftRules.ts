import { compact } from 'es-toolkit';
import { hasContent } from '../../../../domain/commentRules';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS,
} from '../../../../domain/limits';
import { commentTextSchema } from '../../../../domain/schemas/comments';
import { normalizeText } from '../../../../domain/text';
import { i18n } from '../../../i18n';
import type { LocalFile } from '../../../shared/device/files';
import { getInputText, startsThread, type Draft } from './drafts';
import { flattenThreads, type Thread } from '../session/threads';

/** Why `file` cannot join a draft that has `attachedCount` files, or null if it can. */
export function findAttachmentError(
  { name, sizeBytes }: Pick<LocalFile, 'name' | 'sizeBytes'>,
  attachedCount: number,
): string | null {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return i18n.t('comments:attachments.tooLarge', { name });
  }
  if (sizeBytes === 0) {
    return i18n.t('comments:attachments.emptyFile', { name });
  }
  return attachedCount >= MAX_ATTACHMENTS
    ? i18n.t('comments:attachments.tooMany')
    : null;
}

/** A stored or refused draft can hold a file that was within an earlier limit. */
export function findDraftError(draft: Draft): string | undefined {
  const { error } = commentTextSchema.safeParse(getInputText(draft));
  const files = draft.edit ? [] : draft.files;
  return (
    error?.issues[0]?.message ?? compact(files.map(findAttachmentError))[0]
  );
}

function hasSendableContent(draft: Draft, threads: Thread[]): boolean {
  const { edit, strokes } = draft;
  if (normalizeText(getInputText(draft)) !== '') {
    return true;
  }
  if (edit) {
    return flattenThreads(threads).some(
      ({ comment }) =>
        comment.id === edit.commentId && hasContent({ ...comment, text: '' }),
    );
  }
  return draft.files.length > 0 || (startsThread(draft) && strokes.length > 0);
}

export function canSendDraft(draft: Draft, threads: Thread[]): boolean {
  return !findDraftError(draft) && hasSendableContent(draft, threads);
}
