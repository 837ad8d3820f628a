import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';

const MIN_CARD_WIDTH = 256;

/** Projects are one column of rows on a phone, and a grid of cards on a tablet. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  return useIsTablet() ? Math.floor(width / MIN_CARD_WIDTH) : 1;
}
