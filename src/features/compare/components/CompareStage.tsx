import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { OTHER_SIDES } from '../../../../domain/frameMapping';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { PictureFrame } from '../../playback/components/stage/PictureFrame';
import { StageFrame } from '../../playback/components/stage/StageFrame';
import { StageIndicators } from '../../playback/components/stage/StageIndicators';
import { StageInsetsContext } from '../../playback/components/stage/stageInsets';
import type { SurfaceContent } from '../../playback/components/stage/StageSurface';
import { useStageGeometry } from '../../playback/hooks/useStageGeometry';
import type { Size } from '../../playback/zoomGeometry';
import type { CompareSession } from '../compareContext';
import { SIDES } from '../engine/playbackLink';
import { alignPicture, placeLabel, splitStage } from '../paneGeometry';
import { ComparePane } from './ComparePane';
import { PaneLabel } from './PaneLabel';
import { WipeDivider } from './WipeDivider';

interface Props extends SurfaceContent {
  compare: CompareSession;
  name: string;
  /** Drawn over the other version, while both show side by side. */
  renderInactiveOverlay: SurfaceContent['renderOverlay'];
}

function MeasuredCompareStage({
  size,
  renderOverlay,
  renderInactiveOverlay,
  ...props
}: Props & { size: Size }): ReactNode {
  const { t } = useTranslation('compare');
  const { compare, isOverlayEditing } = props;
  const { playbacks, activeSide, pictureScale } = compare;
  const playback = playbacks[activeSide];
  const insets = useContext(StageInsetsContext);
  const windowSize = useWindowDimensions();
  const isActiveCovered =
    useStore(compare.missingSideStore) === activeSide && !isOverlayEditing;

  // A pin or a drawing belongs to one version, so only that one shows while it is made.
  const view = isOverlayEditing ? 'flip' : compare.view;
  const wholeStage = { ...size, left: 0, top: 0 };
  const panes =
    view === 'both'
      ? splitStage(
          size,
          playbacks.to.picture ?? playbacks.to.version,
          windowSize.width > windowSize.height,
        )
      : { from: wholeStage, to: wholeStage };
  const { width, height } = panes.to;
  const geometry = useStageGeometry(playback, { width, height });
  const overlay =
    !isActiveCovered &&
    renderOverlay({ ...geometry.picture, scale: playback.zoom.scale });

  const labelOffset = placeLabel(
    { width, height },
    geometry.picture,
    Boolean(playback.paging),
  );
  const getLabelTop = (paneTop: number): number =>
    Math.max(insets.top, paneTop + labelOffset.y);
  const hasRoomAboveLabels = getLabelTop(0) - insets.top >= 2 * MIN_TOUCH_SIZE;
  const indicatorTop = hasRoomAboveLabels
    ? insets.top
    : getLabelTop(0) + MIN_TOUCH_SIZE;

  return (
    <>
      <View style={styles.panes}>
        {SIDES.map(side => (
          <ComparePane
            {...props}
            key={side}
            side={side}
            view={view}
            bounds={panes[side]}
            alignedGeometry={
              view === 'wipe' && side !== activeSide && pictureScale
                ? alignPicture(side, geometry, pictureScale)
                : undefined
            }
            renderOverlay={overlayProps =>
              side === activeSide
                ? view !== 'wipe' && overlay
                : view === 'both' && renderInactiveOverlay(overlayProps)
            }
            exportAction={side === activeSide ? props.exportAction : undefined}
            rebuildAction={
              side === activeSide ? props.rebuildAction : undefined
            }
          />
        ))}
      </View>
      {view === 'wipe' && (
        <>
          {/* Pins stay in view on both sides of the wipe. */}
          <View style={styles.overlay}>
            <PictureFrame
              isCurrent
              geometry={geometry}
              zoom={playback.zoom}
              overlay={overlay}
            />
          </View>
          <WipeDivider compare={compare} />
        </>
      )}
      {(view === 'flip' ? [activeSide] : SIDES).map(side => (
        <PaneLabel
          key={side}
          compare={compare}
          side={side}
          style={[
            { top: getLabelTop(panes[side].top) },
            view === 'wipe' && side === 'to'
              ? { right: labelOffset.x }
              : { left: panes[side].left + labelOffset.x },
          ]}
        />
      ))}
      {view === 'flip' && !isOverlayEditing && (
        <Button
          compact
          variant="outlined"
          icon="swap-horiz"
          label={t('flipTo', {
            number: playbacks[OTHER_SIDES[activeSide]].version.versionNumber,
          })}
          onPress={compare.flipSides}
          style={[styles.flipButton, { bottom: insets.bottom + SPACE.sm }]}
        />
      )}
      <StageInsetsContext value={{ ...insets, top: indicatorTop }}>
        <StageIndicators
          playback={playback}
          geometry={geometry}
          caption={undefined}
        />
      </StageInsetsContext>
    </>
  );
}

/** The stage with both versions of a comparison, under one zoom. */
export function CompareStage(props: Props): ReactNode {
  return (
    <StageFrame
      renderContent={size => <MeasuredCompareStage {...props} size={size} />}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, zIndex: 0 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  flipButton: { position: 'absolute', right: SPACE.sm },
});
