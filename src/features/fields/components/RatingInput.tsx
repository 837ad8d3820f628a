import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../../../domain/limits';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';

const STAR_NUMBERS = range(1, MAX_RATING + 1);
/** The width of a star's button, relative to the star. */
const BUTTON_WIDTH_RATIO = 1.5;

interface Props {
  rating: number;
  /** The size of one star. */
  size: number;
  onChange: (rating: number) => void;
}

/** Each star is a button. Pressing the current rating clears it. */
export function RatingInput({ rating, size, onChange }: Props): ReactNode {
  const { t } = useTranslation('fields');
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
  row: { flexDirection: 'row', flexShrink: 1 },
  button: {
    height: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
