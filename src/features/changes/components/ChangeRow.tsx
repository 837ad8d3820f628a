import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChangedRegion } from '../../../../domain/notePlacement';
import type { Version } from '../../../../domain/schemas/assets';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import {
  toTimedClip,
  useTimeFormatter,
} from '../../playback/hooks/useTimeFormatter';
import type { ChangeItem } from '../changeItems';
import { useChanges, useCurrentChange } from '../changesContext';
import { describeExtent } from '../changeText';
import { ChangeThumbnail } from './ChangeThumbnail';

const PAN_DURATION_MS = 200;

interface Props {
  item: ChangeItem;
  version: Version;
  baseline: Version;
  /** How many notes of `baseline` are at this change. */
  noteCount: number;
}

export function ChangeRow({
  item,
  version,
  baseline,
  noteCount,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('changes');
  const formatPosition = useTimeFormatter();
  const { navigator, playback } = useChanges();
  const isCurrent = useCurrentChange(current => current === item);
  const clip = toTimedClip(version);
  const details = compact([
    describeExtent(item, version),
    noteCount > 0 &&
      t('noteCount', { count: noteCount, number: baseline.versionNumber }),
  ]);

  const showChange = (): void => {
    navigator.selectItem(item);
    const region = getChangedRegion(item.change);
    if (region) {
      const { x, y, width, height } = region;
      playback.zoom.setCenter(
        { x: x + width / 2, y: y + height / 2 },
        PAN_DURATION_MS,
      );
    }
  };

  return (
    <Touchable
      aria-current={isCurrent}
      onPress={showChange}
      style={[styles.row, isCurrent && styles.current]}
    >
      <ChangeThumbnail
        item={item}
        version={item.kind === 'removed' ? baseline : version}
      />
      <View style={styles.texts}>
        <View style={styles.title}>
          <Icon name={item.icon} size={16} color={item.color} />
          <Text weight="semibold" style={styles.kind}>
            {t(`kinds.${item.kind}`)}
          </Text>
        </View>
        <Text size={12} color="inkSoft">
          {details.join(' · ')}
        </Text>
      </View>
      {item.position && (
        <Text size={12} weight="bold" color="tint" tabular style={styles.time}>
          {formatPosition(clip, item.position)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  current: { backgroundColor: colors.tintWash },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  kind: { flexShrink: 1 },
  time: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.tintWash,
  },
}));
