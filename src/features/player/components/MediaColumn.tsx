import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { HEADER_HEIGHT } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { DrawingTools } from '../../comments/overlay/components/DrawingTools';
import { useStageMode } from '../../comments/session/useStageMode';
import { useCompare } from '../../compare/compareContext';
import {
  COMPARE_BAR_HEIGHT,
  CompareBar,
} from '../../compare/components/CompareBar';
import { hasPicture, isPlayable } from '../../playback/mediaKinds';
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
  hasRoomForCompareBar: boolean;
  showsFilmstrip: boolean;
  /** How far an enlarged panel has displaced the controls, from 0 to 1. */
  retraction: DerivedValue<number>;
  sidePanel: SidePanelToggle | null;
}

/** The stage, and the controls under it or over it. */
export function MediaColumn({
  layout,
  hidesControls,
  hasRoomForCompareBar,
  showsFilmstrip,
  retraction,
  sidePanel,
}: Props): ReactNode {
  const styles = useStyles();
  const { playback, version } = usePlayer();
  const compare = useCompare();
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
  const topControlsHeight = HEADER_HEIGHT + (compare ? COMPARE_BAR_HEIGHT : 0);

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
        topInset={showsOverlaidControls ? topControlsHeight : 0}
        bottomInset={showsOverlaidControls ? bottomControlsHeight : 0}
        onTap={handleStageTap}
      />
      {stageMode === 'draw' && <DrawingTools />}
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
          {compare && hasRoomForCompareBar && (
            <View style={styles.compareBar}>
              <CompareBar compare={compare} />
            </View>
          )}
          {showsFilmstrip && <Filmstrip />}
        </Retractable>
      </Concealable>
    </>
  );
}

const useStyles = defineStyles(colors => ({
  compareBar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
