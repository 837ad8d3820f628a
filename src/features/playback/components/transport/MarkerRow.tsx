import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatClock } from '../../../../../domain/timeFormat';
import { defineStyles } from '../../../../shared/theme/theme';
import { Avatar, getAvatarColor } from '../../../../shared/ui/Avatar';
import { Text } from '../../../../shared/ui/Text';
import type { ScrubTrack } from '../../hooks/useScrubGesture';
import {
  clusterMarkers,
  getNextMarker,
  type MarkerCluster,
  type MarkerTrack,
} from '../../markers';

const MARKER_SIZE = 18;
const MARKER_TARGET_WIDTH = 26;
const ROW_HEIGHT = 22;
const MARKER_HIT_SLOP = { left: 9, right: 9, bottom: 8 };
const MAX_SHOWN_COUNT = 99;

interface Props extends Pick<MarkerTrack, 'markers' | 'onSelect'> {
  track: ScrubTrack;
}

export function MarkerRow({ markers, onSelect, track }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['playback', 'common']);
  const selectedIdRef = useRef<string | null>(null);
  const pointsPerMs = track.width / track.durationMs;
  const clusters = clusterMarkers(markers, MARKER_TARGET_WIDTH / pointsPerMs);

  const selectNextMarker = (cluster: MarkerCluster): void => {
    const { id } = getNextMarker(cluster, selectedIdRef.current);
    selectedIdRef.current = id;
    onSelect(id);
  };

  return (
    <View style={styles.row}>
      {clusters.map(cluster => {
        const [{ id, startMs, authorName }] = cluster;
        const endMs = Math.max(...cluster.map(marker => marker.endMs ?? 0));
        const rangeStyle = {
          left: startMs * pointsPerMs,
          width: (endMs - startMs) * pointsPerMs,
          backgroundColor: getAvatarColor(authorName),
        };
        return (
          endMs > startMs && (
            <View key={id} style={[styles.range, rangeStyle]} />
          )
        );
      })}
      {clusters.map(cluster => {
        const [{ id, startMs, authorName }] = cluster;
        const count = cluster.length;
        const time = formatClock(startMs);
        const name = authorName ?? t('common:deletedUser');
        return (
          <View
            key={id}
            style={[styles.marker, { left: startMs * pointsPerMs }]}
          >
            {count > 1 ? (
              <View aria-hidden style={styles.cluster}>
                <Text
                  size={11}
                  weight="bold"
                  color="onTint"
                  allowFontScaling={false}
                >
                  {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
                </Text>
              </View>
            ) : (
              <Avatar name={authorName} size={MARKER_SIZE} />
            )}
            <Pressable
              role="button"
              aria-label={
                count > 1
                  ? t('markerCluster', { count, time })
                  : t('marker', { name, time })
              }
              hitSlop={MARKER_HIT_SLOP}
              onPress={() => selectNextMarker(cluster)}
              style={({ pressed }) => [
                styles.button,
                pressed && styles.pressed,
              ]}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: ROW_HEIGHT,
    pointerEvents: 'box-none',
  },
  range: {
    position: 'absolute',
    top: ROW_HEIGHT / 2 - 2,
    height: 4,
    borderRadius: 2,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_TARGET_WIDTH,
    height: ROW_HEIGHT,
    marginLeft: -MARKER_TARGET_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { position: 'absolute', inset: 0, borderRadius: ROW_HEIGHT / 2 },
  pressed: { backgroundColor: colors.scrim },
  cluster: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.tint,
  },
}));
