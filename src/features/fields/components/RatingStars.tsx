import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_RATING } from '../../../../domain/limits';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import iconPaths from '../../../shared/ui/iconPaths.json';
import { Touchable } from '../../../shared/ui/Touchable';

const STAR_NUMBERS = range(1, MAX_RATING + 1);
const ICON_VIEWBOX_SIZE = 24;
/** The width of a star's button, relative to the star. */
const BUTTON_WIDTH_RATIO = 1.5;

interface Props {
  rating: number;
  /** The size of one star. */
  size?: number;
  /** Makes each star a button. Pressing the current rating clears it. */
  onChange?: (rating: number) => void;
}

export function RatingStars({ rating, size = 12, onChange }: Props): ReactNode {
  const { t } = useTranslation('fields');
  const { colors } = useTheme();

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('stars', { count: rating })}
        style={styles.image}
      >
        <Svg
          width={size * MAX_RATING}
          height={size}
          viewBox={`0 0 ${ICON_VIEWBOX_SIZE * MAX_RATING} ${ICON_VIEWBOX_SIZE}`}
        >
          {STAR_NUMBERS.map(star => (
            <Path
              key={star}
              transform={`translate(${(star - 1) * ICON_VIEWBOX_SIZE} 0)`}
              d={star <= rating ? iconPaths.star : iconPaths['star-outline']}
              fill={star <= rating ? colors.needsReview : colors.inkFaint}
            />
          ))}
        </Svg>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('rating')} style={styles.row}>
      {STAR_NUMBERS.map(star => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('stars', { count: star })}
          aria-checked={star === rating}
          onPress={() => onChange(star === rating ? 0 : star)}
          style={[styles.button, { width: size * BUTTON_WIDTH_RATIO }]}
        >
          <Icon
            name={star <= rating ? 'star' : 'star-outline'}
            color={star <= rating ? 'needsReview' : 'inkFaint'}
            size={size}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { pointerEvents: 'none' },
  row: { flexDirection: 'row', flexShrink: 1 },
  button: {
    height: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
