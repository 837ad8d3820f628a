import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { LOGO_CIRCLE_PATH, LOGO_PLAY_PATH } from './logoPaths';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d={LOGO_CIRCLE_PATH}
        fill="none"
        stroke={colors.tint}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d={LOGO_PLAY_PATH}
        fill={colors.ink}
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
