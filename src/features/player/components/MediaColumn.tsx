import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { HEADER_HEIGHT } from '../../../shared/theme/metrics';
import { DrawingTools } from '../../comments/overlay/components/DrawingTools';
import { useStageMode } from '../../comments/session/useStageMode';
import { hasPicture, isPlayable } from '../../playback/mediaKinds';
import { FloatingCompareBar } from '../../versions/components/compare/CompareBar';
import { useControlsVisibility } from '../hooks/useControlsVisibility';
import type { LayoutKind } from '../layoutRules';
import { usePlayer } from '../playerContext';
import { Concealable } from './Concealable';
import { Filmstrip } from './Filmstrip';
import { ImmersiveControls, type SidePanelToggle } from './ImmersiveControls';
import { MediaControls } from './MediaControls';
import { PlayerStage } from './PlayerStage';
import { Retractable } from './Retractable';

interface Props {
  layout: LayoutKind;
  hidesControls: boolean;
  showsFilmstrip: boolean;
  /** How far an enlarged panel has displaced the controls, from 0 to 1. */
  retraction: DerivedValue<number>;
  sidePanel: SidePanelToggle | null;
}

/** The stage, and the controls under it or over it. */
export function MediaColumn({
  layout,
  hidesControls,
  showsFilmstrip,
  retraction,
  sidePanel,
}: Props): ReactNode {
  const { playback, version } = usePlayer();
  const stageMode = useStageMode();
  const isImmersive = layout === 'immersive';
  const controls = useControlsVisibility(playback.controller, isImmersive);
  // With no media on the stage, the controls cover nothing.
  const canHideControls = hasPicture(version) || isPlayable(version);
  const showsOverlaidControls =
    isImmersive &&
    stageMode === 'view' &&
    (controls.isVisible || !canHideControls);
  const [bottomControlsHeight, setBottomControlsHeight] = useState(0);
  const topInset = showsOverlaidControls ? HEADER_HEIGHT : 0;

  const handleStageTap = (): void => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (isImmersive) {
      controls.toggleVisibility();
    } else if (isPlayable(version)) {
      playback.controller.togglePlayback();
    }
  };

  return (
    <>
      <PlayerStage
        isOverlayEditing={stageMode !== 'view'}
        topInset={topInset}
        bottomInset={showsOverlaidControls ? bottomControlsHeight : 0}
        onTap={handleStageTap}
      />
      {stageMode === 'draw' && <DrawingTools />}
      {isImmersive && stageMode === 'view' && (
        <FloatingCompareBar top={topInset} />
      )}
      <Concealable
        isVisible={showsOverlaidControls}
        style={StyleSheet.absoluteFill}
      >
        <ImmersiveControls
          sidePanel={sidePanel}
          onInteraction={controls.cancelTimeout}
          onBottomHeightChange={setBottomControlsHeight}
        />
      </Concealable>
      <Concealable isVisible={!isImmersive && stageMode !== 'draw'}>
        <Retractable fraction={retraction}>
          {!hidesControls && <MediaControls />}
          {showsFilmstrip && <Filmstrip />}
        </Retractable>
      </Concealable>
    </>
  );
}
