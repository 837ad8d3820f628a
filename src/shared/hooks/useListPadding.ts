import { useWindowDimensions } from 'react-native';
import { LIST_WIDTH } from '../theme/metrics';
import { useIsTablet } from './useIsTablet';

/** The content style that centres a full-width list on a tablet. */
export function useListPadding(): { paddingHorizontal: number } {
  const { width } = useWindowDimensions();
  return { paddingHorizontal: useIsTablet() ? (width - LIST_WIDTH) / 2 : 0 };
}
