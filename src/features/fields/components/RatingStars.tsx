import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_RATING } from '../../../../domain/limits';
import { i18n } from '../../../i18n';
import { useTheme } from '../../../shared/theme/theme';

const STAR_BOX_SIZE = 24;
/** From the top left corner of the star's box. Relative, so that one path can hold several stars. */
const STAR_OUTLINE =
  'm12 4.6l2.15 4.95l5.35 .5l-4.05 3.55l1.2 5.25l-4.65 -2.75l-4.65 2.75l1.2 -5.25l-4.05 -3.55l5.35 -.5z';
const STROKE = { strokeWidth: 2, strokeLinejoin: 'round' } as const;

function buildStarsPath(startIndex: number, endIndex: number): string {
  return range(startIndex, endIndex)
    .map(index => `M${index * STAR_BOX_SIZE} 0${STAR_OUTLINE}`)
    .join('');
}

interface Props {
  rating: number;
  /** The size of one star. */
  size: number;
}

/** Two paths rather than one per star: on a phone each path is a native view, on every tile. */
export function StarsGraphic({ rating, size }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      style={styles.image}
      width={size * MAX_RATING}
      height={size}
      viewBox={`0 0 ${STAR_BOX_SIZE * MAX_RATING} ${STAR_BOX_SIZE}`}
    >
      {rating > 0 && (
        <Path
          {...STROKE}
          d={buildStarsPath(0, rating)}
          fill={colors.needsReview}
          stroke={colors.needsReview}
        />
      )}
      {rating < MAX_RATING && (
        <Path
          {...STROKE}
          d={buildStarsPath(rating, MAX_RATING)}
          fill="none"
          stroke={colors.inkFaint}
        />
      )}
    </Svg>
  );
}

/** The stars, with their number for screen readers. */
export function RatingStars(props: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('stars', { ns: 'fields', count: props.rating })}
      style={styles.image}
    >
      <StarsGraphic {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
});
