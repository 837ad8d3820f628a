import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '../../../domain/limits';
import { i18n } from '../../i18n';
import type { LocalFile } from '../../shared/device/files';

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
