import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { TABLET_MIN_WIDTH } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { defineStyles } from '../../../shared/theme/theme';
import { Screen } from '../../../shared/ui/Screen';
import { DrawingHeader } from '../../comments/overlay/components/DrawingHeader';
import { useStageMode } from '../../comments/session/useStageMode';
import { useVersionSession } from '../../versions/sessionContext';
import { usePanelCollapse } from '../hooks/usePanelCollapse';
import { usePlayerKeys } from '../hooks/usePlayerKeys';
import { useTypingArea } from '../hooks/useTypingArea';
import { useUncoveredHeight } from '../hooks/useUncoveredHeight';
import {
  chooseLayout,
  FILMSTRIP_HEIGHT,
  getSidePanelWidth,
  getStackedMediaHeight,
} from '../layoutRules';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';
import { MediaColumn } from './MediaColumn';
import { Panel } from './Panel';
import type { PanelTab } from './PanelTabs';
import { PlayerHeader } from './PlayerHeader';

/** One tree for every layout, so that rotating or entering full screen never remounts the stage. */
export function PlayerLayout({
  onDrawingChange,
}: {
  onDrawingChange: ((isDrawing: boolean) => void) | undefined;
}): ReactNode {
  const styles = useStyles();
  const { assetIds, version, fullScreen, linkedCommentId, isActive } =
    usePlayer();
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);
  const isDrawing = useStageMode() === 'draw';
  usePlayerKeys(!isDrawing);
  const { comparison } = useVersionSession();
  useHardwareBack(isActive && comparison !== null, () =>
    comparison?.endComparison(),
  );
  const reportDrawing = useEffectEvent(() => onDrawingChange?.(isDrawing));
  useEffect(() => {
    reportDrawing();
  }, [isDrawing]);

  const { width, height } = useWindowDimensions();
  const windowSize = { width, height: useUncoveredHeight(width, height) };
  const layout = chooseLayout(windowSize, fullScreen.isFullScreen);
  const isStacked = layout === 'stacked';
  const isImmersive = layout === 'immersive';

  const [tab, setTab] = useState<PanelTab>('comments');
  const [isSidePanelOpen, setIsSidePanelOpen] = useState(
    linkedCommentId !== undefined,
  );
  const hasRoomForSidePanel = width > windowSize.height;
  const showsPanel =
    version !== undefined &&
    !isDrawing &&
    (!isImmersive || (isSidePanelOpen && hasRoomForSidePanel));

  const [bodySize, setBodySize] = useState({ width: 0, height: 0 });
  const [panelMinHeight, setPanelMinHeight] = useState(0);
  const { typingArea, setFocusedArea } = useTypingArea(bodySize);
  const showsFilmstrip =
    width >= TABLET_MIN_WIDTH && assetIds.length > 1 && typingArea === null;
  const mediaHeight =
    getStackedMediaHeight(windowSize, version, advancesAutomatically) +
    (showsFilmstrip ? FILMSTRIP_HEIGHT : 0);
  const collapse = usePanelCollapse(
    bodySize.height - mediaHeight - panelMinHeight,
    isStacked,
  );

  // Stacked, the free space goes to the panel or to the stage, as the panel is dragged.
  const { progress } = collapse;
  const hasLowerPanel = isStacked && showsPanel;
  const sharesSpace = hasLowerPanel && typingArea !== 'composer';
  const mediaGrowth = useAnimatedStyle(() => ({
    flexGrow: sharesSpace ? progress.get() : 1,
  }));
  const panelGrowth = useAnimatedStyle(() => ({
    flexGrow: sharesSpace ? 1 - progress.get() : 0,
  }));

  return (
    <Screen backgroundColor={isImmersive ? MEDIA_COLORS.stage : undefined}>
      {isImmersive && isActive && <StatusBar barStyle="light-content" />}
      {isDrawing ? <DrawingHeader /> : !isImmersive && <PlayerHeader />}
      <View
        style={[styles.body, !isStacked && styles.sideBySide]}
        onLayout={event => setBodySize(event.nativeEvent.layout)}
      >
        <Animated.View
          style={[
            styles.media,
            isStacked && { flexBasis: mediaHeight },
            mediaGrowth,
          ]}
        >
          <MediaColumn
            layout={layout}
            hidesControls={typingArea === 'content'}
            showsFilmstrip={showsFilmstrip}
            sidePanel={
              hasRoomForSidePanel
                ? { isOpen: isSidePanelOpen, setIsOpen: setIsSidePanelOpen }
                : null
            }
          />
        </Animated.View>
        <Animated.View
          style={[
            hasLowerPanel && [styles.lowerPanel, { flexBasis: panelMinHeight }],
            showsPanel &&
              !isStacked && [
                styles.sidePanel,
                { width: getSidePanelWidth(width) },
              ],
            panelGrowth,
          ]}
        >
          {showsPanel && (
            <Panel
              tab={tab}
              collapse={collapse}
              isCollapsible={isStacked}
              typingArea={typingArea}
              onTabChange={setTab}
              onFocusChange={setFocusedArea}
              onMinHeightChange={setPanelMinHeight}
            />
          )}
        </Animated.View>
      </View>
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  media: { flexBasis: 0, flexShrink: 1 },
  lowerPanel: { borderTopWidth: 1, borderColor: colors.line },
  sidePanel: {
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.backdrop,
  },
}));
