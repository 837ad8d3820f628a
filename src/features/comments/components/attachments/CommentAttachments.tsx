import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { useApi, useIsOnline } from '../../../../shared/api/viewerContext';
import { formatBytes } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { InlineError } from '../../../../shared/ui/InlineError';
import { ProgressBar } from '../../../../shared/ui/ProgressBar';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { CommentView } from '../../../../sync/commentEdits';
import { useExport } from '../../../transfers/hooks/useExport';
import { requestAttachmentLink } from '../../api/commentRequests';
import { useAttachmentPreview } from '../../hooks/useAttachmentPreview';
import { useAttachmentOutbox, useOutboxEntry } from '../../outboxContext';
import { FooterItem } from '../list/FooterItem';
import { AttachmentTile } from './AttachmentTile';
import { LocalFileTile } from './LocalFileTile';

function UploadStatus({ commentId }: { commentId: string }): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const outbox = useAttachmentOutbox();
  const isOnline = useIsOnline();
  const progress = useStore(
    outbox.store,
    state => state.progressByCommentId[commentId],
  );
  if (!isOnline) {
    return (
      <Text size={12} color="inkSoft">
        {t('attachments.waiting')}
      </Text>
    );
  }
  if (progress?.errorMessage) {
    return (
      <View>
        <InlineError message={progress.errorMessage} />
        <FooterItem
          icon="refresh"
          color="tint"
          label={t('common:retry')}
          onPress={() => outbox.retryNow(commentId)}
        />
      </View>
    );
  }
  return (
    <ProgressBar
      label={t('attachments.uploading')}
      fraction={progress?.fraction ?? 0}
    />
  );
}

interface Props {
  comment: CommentView;
  onPreview: (attachment: Attachment) => void;
}

/** A tap previews a picture, and downloads any other file. */
function UploadedTile({
  comment,
  attachment,
  onPreview,
}: Props & { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('comments');
  const api = useApi();
  const startExport = useExport();
  const { key, name, size, mime } = attachment;
  const previewUri = useAttachmentPreview(
    attachment,
    'thumbnail',
    !comment.isPending,
  );
  return (
    <Touchable
      aria-label={t(
        previewUri ? 'attachments.preview' : 'attachments.downloadNamed',
        { name, size: formatBytes(size) },
      )}
      onPress={() =>
        previewUri
          ? onPreview(attachment)
          : startExport(() => requestAttachmentLink(api, key))
      }
    >
      <AttachmentTile
        name={name}
        sizeBytes={size}
        mime={mime}
        previewUri={previewUri}
      />
    </Touchable>
  );
}

export function CommentAttachments({ comment, onPreview }: Props): ReactNode {
  const outboxEntry = useOutboxEntry(comment.id);
  return (
    <View style={styles.section}>
      <View style={styles.tiles}>
        {comment.attachments.map(attachment => {
          const upload = outboxEntry?.uploads.find(
            ({ key }) => key === attachment.key,
          );
          return upload ? (
            <LocalFileTile key={attachment.key} file={upload.file} />
          ) : (
            <UploadedTile
              key={attachment.key}
              comment={comment}
              attachment={attachment}
              onPreview={onPreview}
            />
          );
        })}
      </View>
      {outboxEntry && <UploadStatus commentId={comment.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xs, gap: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
