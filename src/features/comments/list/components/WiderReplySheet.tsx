import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { formatShareName } from '../../audience/audienceAppearance';
import { useShareAudiences } from '../../audience/useAudience';
import type { ReplyTarget } from '../../drafts/drafts';

/** Asks before a draft becomes a reply that other people can read. */
export function WiderReplySheet({
  visible,
  input: { shareId, authorName },
  onAnswer,
}: DialogProps<ReplyTarget, true>): ReactNode {
  const { t } = useTranslation('comments');
  const title = formatShareName(shareId, useShareAudiences(shareId !== null));
  const shareReaders = title
    ? t('widerReply.namedShare', { title })
    : t('widerReply.share');
  return (
    <ConfirmSheet
      visible={visible}
      title={t('widerReply.title')}
      message={t('widerReply.message', {
        name: authorName,
        readers: shareId ? shareReaders : t('widerReply.project'),
      })}
      confirmLabel={t('widerReply.confirm')}
      cancelLabel={t('widerReply.cancel')}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(null)}
    />
  );
}
