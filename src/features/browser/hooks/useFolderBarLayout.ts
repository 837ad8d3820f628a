import { useWindowDimensions } from 'react-native';
import { READABLE_WIDTH, SPACE } from '../../../shared/theme/metrics';
import { MAX_FONT_SCALE } from '../../../shared/ui/Text';
import { useListWidth } from './useTileMetrics';

/** In a lower window, such as a phone in landscape, the chips stand beside the path. */
const MIN_HEIGHT_FOR_TWO_LINES = 480;

interface FolderBarLayout {
  isOneLine: boolean;
  /** The room for chips, divided by the font scale. */
  chipsWidth: number;
}

export function useFolderBarLayout(): FolderBarLayout {
  const { height, fontScale } = useWindowDimensions();
  const width = useListWidth();
  const isOneLine = height < MIN_HEIGHT_FOR_TWO_LINES && width > READABLE_WIDTH;
  const chipsWidth = (isOneLine ? width / 2 : width) - 2 * SPACE.md;
  return {
    isOneLine,
    chipsWidth: chipsWidth / Math.min(fontScale, MAX_FONT_SCALE),
  };
}
