import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../theme/metrics';

// A phone on its side is wide enough, but too short for the tablet layouts.
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
