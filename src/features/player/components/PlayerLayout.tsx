import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { TABLET_MIN_WIDTH } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { defineStyles } from '../../../shared/theme/theme';
import { Screen } from '../../../shared/ui/Screen';
import { StatusBarScheme } from '../../../shared/ui/statusBar';
import { useCaptions } from '../../captions/captionsContext';
import { DrawingHeader } from '../../comments/overlay/components/DrawingHeader';
import { useStageMode } from '../../comments/session/useStageMode';
import { useCompare } from '../../compare/compareContext';
import { useAutoplay } from '../hooks/useAutoplay';
import { useCommentReveal } from '../hooks/useCommentReveal';
import { usePanelLayout } from '../hooks/usePanelLayout';
import { usePlayerKeys } from '../hooks/usePlayerKeys';
import { useTypingArea } from '../hooks/useTypingArea';
import { useUncoveredHeight } from '../hooks/useUncoveredHeight';
import {
  chooseLayout,
  getSidePanelWidth,
  hasRoomForFullInput,
  isShortWindow,
} from '../layoutRules';
import { usePlayer } from '../playerContext';
import type { PanelTab } from '../tabLayout';
import { Concealable } from './Concealable';
import { DisplaySheet } from './DisplaySheet';
import { MediaColumn } from './MediaColumn';
import { Panel } from './Panel';
import { PlayerHeader } from './PlayerHeader';

/** One tree for every layout, so that rotating or entering full screen remounts neither stage nor panel. */
export function PlayerLayout({
  onDrawingChange,
}: {
  onDrawingChange: ((isDrawing: boolean) => void) | undefined;
}): ReactNode {
  const styles = useStyles();
  const {
    assetIds,
    version,
    fullScreen,
    linkedCommentId,
    isActive,
    isDisplayOpen,
    setIsDisplayOpen,
  } = usePlayer();
  const isDrawing = useStageMode() === 'draw';
  const compare = useCompare();
  useHardwareBack(isActive && compare !== null, () => compare?.endComparison());
  const reportDrawing = useEffectEvent(() => onDrawingChange?.(isDrawing));
  useEffect(() => {
    reportDrawing();
  }, [isDrawing]);

  const { width, height } = useWindowDimensions();
  const windowSize = { width, height: useUncoveredHeight(width, height) };
  const hasRoomForSidePanel = width > windowSize.height;
  // On an upright screen, the Display sheet suspends full screen, and a change of that closes it.
  const layout = chooseLayout(
    windowSize,
    fullScreen.isFullScreen && (hasRoomForSidePanel || !isDisplayOpen),
  );
  useEffect(() => {
    setIsDisplayOpen(false);
  }, [fullScreen.isFullScreen, setIsDisplayOpen]);
  const isStacked = layout === 'stacked';
  const isImmersive = layout === 'immersive';
  const isShort = isShortWindow(windowSize);

  const [tab, setTab] = useState<PanelTab>('comments');
  const [isSidePanelOpen, setIsSidePanelOpen] = useState(
    linkedCommentId !== undefined,
  );
  const hasPanel = version !== undefined && !isDrawing;
  const sidePanel = {
    isOpen: isSidePanelOpen || isDisplayOpen,
    setIsOpen: (isOpen: boolean): void => {
      setIsSidePanelOpen(isOpen);
      setIsDisplayOpen(false);
    },
  };
  const showsPanel =
    hasPanel && (!isImmersive || (sidePanel.isOpen && hasRoomForSidePanel));
  const showsTabs = showsPanel && !isDisplayOpen;
  useEffect(() => {
    if (isActive && !showsTabs) {
      Keyboard.dismiss();
    }
  }, [isActive, showsTabs]);

  const [bodySize, setBodySize] = useState({ width: 0, height: 0 });
  const { typingArea, setFocusedArea } = useTypingArea(bodySize);
  const showsFilmstrip =
    width >= TABLET_MIN_WIDTH &&
    assetIds.length > 1 &&
    !compare &&
    typingArea === null;
  const panelWidth = isStacked ? width : getSidePanelWidth(width);
  const panelLayout = usePanelLayout({
    windowSize,
    bodyHeight: bodySize.height,
    isStacked,
    showsPanel,
    showsFilmstrip,
    typingArea,
  });
  const showPanel = (): void => {
    setIsDisplayOpen(false);
    panelLayout.resize.showContent();
    if (isImmersive && hasRoomForSidePanel) {
      setIsSidePanelOpen(true);
    } else if (fullScreen.isFullScreen) {
      fullScreen.toggleFullScreen();
    }
  };
  const { listRequest, closeList } = useCaptions();
  const showCueList = useEffectEvent(showPanel);
  useEffect(() => {
    if (listRequest) {
      showCueList();
    }
  }, [listRequest]);
  const showCommentList = (): void => {
    closeList();
    setTab('comments');
    showPanel();
  };
  useCommentReveal(showCommentList);
  usePlayerKeys(!isDrawing, showCommentList);
  useAutoplay(typingArea !== null);

  return (
    <Screen
      backgroundColor={isImmersive ? MEDIA_COLORS.stage : undefined}
      hasBottomBar={isStacked && version !== undefined}
    >
      {isImmersive && isActive && <StatusBarScheme scheme="dark" />}
      <Concealable isVisible={isDrawing || !isImmersive}>
        {isDrawing ? <DrawingHeader /> : <PlayerHeader />}
      </Concealable>
      <View
        style={[styles.body, !isStacked && styles.sideBySide]}
        onLayout={event => setBodySize(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.media, panelLayout.mediaStyle]}>
          <MediaColumn
            layout={layout}
            hidesControls={typingArea === 'content'}
            hasRoomForCompareBar={
              typingArea === null &&
              (!isStacked ||
                !isShort ||
                panelLayout.resize.size === 'collapsed')
            }
            showsFilmstrip={showsFilmstrip}
            retraction={panelLayout.mediaRetraction}
            sidePanel={hasRoomForSidePanel ? sidePanel : null}
          />
        </Animated.View>
        <Animated.View
          style={[
            showsPanel &&
              (isStacked
                ? styles.lowerPanel
                : [styles.sidePanel, { width: panelWidth }]),
            panelLayout.panelStyle,
          ]}
        >
          {hasPanel && (
            <Concealable
              staysMounted
              isVisible={showsTabs}
              style={showsTabs ? styles.panel : { width: panelWidth }}
            >
              <Panel
                tab={tab}
                resize={panelLayout.resize}
                reviewBarRetraction={panelLayout.reviewBarRetraction}
                hasCompactInput={
                  typingArea === null && !hasRoomForFullInput(windowSize)
                }
                width={panelWidth}
                isShort={isShort}
                isCollapsible={isStacked}
                typingArea={typingArea}
                onTabChange={setTab}
                onFocusChange={setFocusedArea}
                onHeightsChange={panelLayout.setPanelHeights}
              />
            </Concealable>
          )}
          {hasPanel && isDisplayOpen && <DisplaySheet version={version} />}
        </Animated.View>
      </View>
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  media: { flexShrink: 1 },
  panel: { flex: 1 },
  lowerPanel: { borderTopWidth: 1, borderColor: colors.line },
  sidePanel: {
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.backdrop,
  },
}));
