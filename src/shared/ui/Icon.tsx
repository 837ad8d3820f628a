import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/theme';
import iconPaths from './iconPaths.json';

export type IconName = keyof typeof iconPaths;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour, for icons on media. Overrides `color`. */
  fill?: string;
}

export function Icon({
  name,
  size = 22,
  color = 'ink',
  fill,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
      aria-hidden
    >
      <Path d={iconPaths[name]} fill={fill ?? colors[color]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
