import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatProcessing } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import type { Playback } from '../../hooks/usePlayback';
import { selectIsZoomed } from '../../hooks/useZoom';
import { isPlayable } from '../../mediaKinds';
import { listPlayableProgrammes } from '../../programmeChoice';
import type { StageGeometry } from '../../zoomGeometry';
import { ProgrammeButton } from './ProgrammeButton';
import { StageInsetsContext } from './stageInsets';
import { StageLabel } from './StageLabel';
import { ZoomMap } from './ZoomMap';
import { ZoomReadout } from './ZoomReadout';

const SCRUB_LEVEL_NAMES = ['full', 'slow', 'fine', 'finest'] as const;
const INDICATOR_AREA_HEIGHT = 96;
/** On a shorter stage, the scrub preview would cover the hint. */
const MIN_HEIGHT_FOR_SCRUB_HINT = 150;

interface Props {
  playback: Playback;
  geometry: StageGeometry;
  caption: string | undefined;
}

/** The top of the stage: the zoom readout and map, the scrubbing hint, the state of the encode, and the sound. */
export function StageIndicators({
  playback,
  geometry,
  caption,
}: Props): ReactNode {
  const { t } = useTranslation('playback');
  const { zoom, controller, version } = playback;
  const { top } = useContext(StageInsetsContext);
  const isZoomed = useStore(zoom.store, selectIsZoomed);
  const scrubLevelName = useStore(controller.store, ({ scrubLevel }) =>
    scrubLevel === null || geometry.stage.height < MIN_HEIGHT_FOR_SCRUB_HINT
      ? undefined
      : SCRUB_LEVEL_NAMES[scrubLevel],
  );
  const isUnplayed = useStore(
    controller.store,
    state =>
      state.positionMs === 0 && !state.isPlaying && !state.needsExactFrame,
  );
  // Once the review starts, only Info and the resolution menu show the progress.
  const progressText =
    isUnplayed && version?.processing && formatProcessing(version.progress);
  // Without a rendition, the page itself gives the state.
  const encodeState =
    isPlayable(version) && (version?.previewError ?? progressText);
  const label = scrubLevelName
    ? t(`scrubLevels.${scrubLevelName}`)
    : !isZoomed && (encodeState || caption);
  const isPictureMoving = useStore(
    controller.store,
    ({ isPlaying, scrubLevel, clip }) =>
      scrubLevel !== null || (isPlaying && clip.timeline !== null),
  );
  const showsProgramme =
    !isZoomed &&
    !isPictureMoving &&
    version !== undefined &&
    listPlayableProgrammes(version).length > 1;
  return (
    <View style={[styles.area, { top }]}>
      {label ? (
        <StageLabel
          text={label}
          style={[styles.label, showsProgramme && styles.narrowLabel]}
        />
      ) : (
        isZoomed && <ZoomReadout zoom={zoom} />
      )}
      {isZoomed && <ZoomMap playback={playback} geometry={geometry} />}
      <ProgrammeButton playback={playback} isHidden={!showsProgramme} />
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
  label: { top: SPACE.sm, left: 12, maxWidth: '80%' },
  narrowLabel: { maxWidth: '40%' },
});
