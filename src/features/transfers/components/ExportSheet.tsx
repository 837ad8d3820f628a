import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatBytes } from '../../../shared/format';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { InlineError } from '../../../shared/ui/InlineError';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Sheet } from '../../../shared/ui/Sheet';
import { Text } from '../../../shared/ui/Text';
import type { Exporter } from '../export/exporter';
import { useExportDelivery } from '../export/useExportDelivery';
import { formatByteProgress } from '../formatProgress';
import { useKeepScreenAwake } from '../hooks/useKeepScreenAwake';

export function ExportSheet({ exporter }: { exporter: Exporter }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['transfers', 'common']);
  const state = useStore(exporter.state);
  const { phase, remote, receivedBytes, errorMessage } = state;
  const { hasChoice, deliverTo, handleSheetShown, handleSheetClosed } =
    useExportDelivery(exporter);
  const totalBytes = state.totalBytes ?? remote?.sizeBytes ?? null;
  const isChoosing = phase === 'downloaded' && hasChoice;
  const showsProgress = totalBytes !== null && !isChoosing;
  useKeepScreenAwake(phase === 'running');

  return (
    <Sheet
      visible={phase !== 'idle'}
      title={t('export.title')}
      onClose={() => exporter.cancelExport()}
      onClosed={handleSheetClosed}
    >
      <View
        ref={view => {
          if (view) {
            handleSheetShown();
          }
        }}
        style={styles.content}
      >
        <View style={styles.file}>
          <View style={styles.iconFrame}>
            <Icon name="download" color="tint" />
          </View>
          <View style={styles.details}>
            <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {remote?.fileName ?? t('export.preparing')}
            </Text>
            {remote && (
              <Text size={12} color="inkSoft" tabular>
                {showsProgress
                  ? formatByteProgress(receivedBytes, totalBytes)
                  : formatBytes(receivedBytes)}
              </Text>
            )}
            {showsProgress && !errorMessage && (
              <ProgressBar
                fraction={receivedBytes / totalBytes}
                label={t('export.progress')}
                style={styles.progress}
              />
            )}
          </View>
        </View>
        <InlineError message={errorMessage} />
        {errorMessage !== undefined && (
          <Button
            label={t('common:retry')}
            icon="refresh"
            onPress={() => exporter.retryExport()}
          />
        )}
        {isChoosing && (
          <>
            <Button
              label={t('export.save')}
              icon="download"
              onPress={() => deliverTo('saveFile')}
            />
            <Button
              label={t('export.share')}
              icon="ios-share"
              variant="outlined"
              onPress={() => deliverTo('shareFile')}
            />
          </>
        )}
        <Button
          label={t('common:cancel')}
          variant="outlined"
          onPress={() => exporter.cancelExport()}
        />
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  content: { gap: SPACE.sm },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: SPACE.xs,
  },
  iconFrame: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintWash,
  },
  details: { flex: 1 },
  progress: { marginTop: SPACE.xs },
}));
