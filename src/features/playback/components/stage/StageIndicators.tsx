import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../../../shared/theme/metrics';
import type { Playback } from '../../hooks/usePlayback';
import { selectIsZoomed } from '../../hooks/useZoom';
import type { StageGeometry } from '../../zoomGeometry';
import { StageLabel } from './StageLabel';
import { ZoomMap } from './ZoomMap';
import { ZoomReadout } from './ZoomReadout';

const SCRUB_LEVEL_NAMES = ['full', 'slow', 'fine', 'finest'] as const;
const INDICATOR_AREA_HEIGHT = 96;

interface Props {
  playback: Playback;
  geometry: StageGeometry;
  topInset: number;
}

/** The top of the stage: the zoom readout and map, or the scrubbing hint. */
export function StageIndicators({
  playback: { zoom, controller, version },
  geometry,
  topInset,
}: Props): ReactNode {
  const { t } = useTranslation('playback');
  const isZoomed = useStore(zoom.store, selectIsZoomed);
  const scrubLevelName = useStore(controller.store, ({ scrubLevel }) =>
    scrubLevel === null ? undefined : SCRUB_LEVEL_NAMES[scrubLevel],
  );
  return (
    <View style={[styles.area, { top: topInset }]}>
      {scrubLevelName ? (
        <StageLabel
          text={t(`scrubLevels.${scrubLevelName}`)}
          style={styles.scrubHint}
        />
      ) : (
        isZoomed && <ZoomReadout zoom={zoom} />
      )}
      {isZoomed && (
        <ZoomMap zoom={zoom} geometry={geometry} thumbKey={version?.thumbKey} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    width: '100%',
    height: INDICATOR_AREA_HEIGHT,
    pointerEvents: 'box-none',
  },
  scrubHint: { top: SPACE.sm, left: 12 },
});
