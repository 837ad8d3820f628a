import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  type AnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { TABLET_MIN_WIDTH } from '../../../shared/theme/metrics';
import { useCompare } from '../../compare/compareContext';
import type { Size } from '../../playback/zoomGeometry';
import {
  displacesReviewBar,
  divideStackedHeight,
  getMaxLowerPanelHeight,
  type PanelHeights,
} from '../layoutRules';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';
import { usePanelResize, type PanelResize } from './usePanelResize';
import type { PanelArea } from './useTypingArea';

interface Options {
  windowSize: Size;
  bodyHeight: number;
  isStacked: boolean;
  showsPanel: boolean;
  showsFilmstrip: boolean;
  typingArea: PanelArea | null;
}

interface PanelLayout {
  resize: PanelResize;
  /** From 0 to 1, as the panel grows past its normal size or a draft needs the room. */
  reviewBarRetraction: DerivedValue<number>;
  /** From 0 to 1, as a panel under the media grows past its normal size. */
  mediaRetraction: DerivedValue<number>;
  mediaStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  setPanelHeights: (heights: PanelHeights) => void;
}

/** Shares the Player's body between the media and the panel, as the panel is resized. */
export function usePanelLayout({
  isStacked,
  showsPanel,
  typingArea,
  ...space
}: Options): PanelLayout {
  const { version, isDisplayOpen } = usePlayer();
  const isComparing = useCompare() !== null;
  const { width, height } = space.windowSize;
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);
  const [panelHeights, setPanelHeights] = useState<PanelHeights>({
    collapsed: 0,
    reviewBar: 0,
    notices: 0,
    draft: 0,
  });
  const hidesReviewBar =
    typingArea === null &&
    displacesReviewBar(
      panelHeights,
      isStacked
        ? getMaxLowerPanelHeight(space.bodyHeight, version)
        : space.bodyHeight,
    );
  const collapsedHeight =
    panelHeights.collapsed - (hidesReviewBar ? panelHeights.reviewBar : 0);
  const { mediaHeight, enlargedMediaHeight } = divideStackedHeight({
    ...space,
    media: version,
    panelHeights,
    hidesReviewBar,
    isFixed: advancesAutomatically || isComparing,
  });
  const retractableHeight = mediaHeight - enlargedMediaHeight;
  const resize = usePanelResize(
    {
      up: retractableHeight + panelHeights.reviewBar,
      down: Math.max(1, space.bodyHeight - mediaHeight - collapsedHeight),
    },
    isStacked,
    // A phone has room for two pictures only above a collapsed panel.
    isComparing && Math.min(width, height) < TABLET_MIN_WIDTH
      ? 'collapsed'
      : 'normal',
    isDisplayOpen,
  );

  const { progress } = resize;
  const sharesSpace = isStacked && showsPanel && typingArea !== 'composer';
  const enlargement = useDerivedValue(() => Math.max(0, -progress.get()));
  const reviewBarRetraction = useDerivedValue(() =>
    hidesReviewBar ? 1 : enlargement.get(),
  );
  const mediaRetraction = useDerivedValue(() =>
    sharesSpace ? enlargement.get() : 0,
  );
  const mediaStyle = useAnimatedStyle(() => ({
    flexBasis: isStacked
      ? mediaHeight - retractableHeight * mediaRetraction.get()
      : 0,
    flexGrow: sharesSpace ? Math.max(0, progress.get()) : 1,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    flexBasis: isStacked && showsPanel ? collapsedHeight : 'auto',
    flexGrow: sharesSpace ? 1 - Math.max(0, progress.get()) : 0,
  }));

  return {
    resize,
    reviewBarRetraction,
    mediaRetraction,
    mediaStyle,
    panelStyle,
    setPanelHeights,
  };
}
