import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import type { Version } from '../../../../domain/schemas/assets';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles, useTheme } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { isPlayable } from '../../playback/mediaKinds';
import { useChanges } from '../changesContext';
import { summarizeChanges } from '../changeText';

interface Props {
  version: Version;
  baseline: Version;
  onChooseBaseline: () => void;
  onCompare: () => void;
}

function SummaryAction({
  version,
  onCompare,
}: Pick<Props, 'version' | 'onCompare'>): ReactNode {
  const { t } = useTranslation('changes');
  const { colors } = useTheme();
  const { status, items, navigator, playback } = useChanges();
  const isPlaying = useStore(navigator.store, state => state.isPlaying);
  if (status.state === 'pending') {
    return <ActivityIndicator aria-hidden color={colors.inkSoft} />;
  }
  if (items.length === 0 || !isPlayable(version)) {
    return (
      <Button
        compact
        variant="tonal"
        icon="compare"
        label={t('compare')}
        onPress={onCompare}
      />
    );
  }
  return (
    <Button
      compact
      variant="tonal"
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={t(isPlaying ? 'stop' : 'play')}
      onPress={() =>
        isPlaying ? playback.controller.pause() : navigator.playItems(items)
      }
    />
  );
}

export function ChangeSummary({
  version,
  baseline,
  onChooseBaseline,
  onCompare,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('changes');
  const { status, items, earlierVersions } = useChanges();
  const hasChoice = earlierVersions.length > 1;
  const texts = (
    <>
      <Text weight="bold" aria-live="polite">
        {status.result
          ? summarizeChanges(items, version)
          : t(`summary.${status.state}`)}
      </Text>
      <View style={styles.baseline}>
        <Text size={12} color="inkSoft">
          {t('since', { number: baseline.versionNumber })}
        </Text>
        {hasChoice && (
          <Icon name="keyboard-arrow-down" size={16} color="inkSoft" />
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {hasChoice ? (
        <Touchable onPress={onChooseBaseline} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      <SummaryAction version={version} onCompare={onCompare} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  texts: { flex: 1, paddingVertical: 8 },
  baseline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
