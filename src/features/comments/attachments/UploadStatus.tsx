import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { SPACE } from '../../../shared/theme/metrics';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { useSync } from '../../../sync/syncContext';

export function UploadStatus({ commentId }: { commentId: string }): ReactNode {
  const { t } = useTranslation('comments');
  const isOnline = useIsOnline();
  const fraction = useStore(useSync().uploadProgress, progress =>
    progress.commentId === commentId ? progress.fraction : 0,
  );
  if (!isOnline) {
    return (
      <Text size={12} color="inkSoft">
        {t('attachments.waiting')}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <Text size={12} color="inkSoft" tabular>
        {t('attachments.progress', { percent: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar
        label={t('attachments.uploading')}
        fraction={fraction}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { flex: 1 },
});
